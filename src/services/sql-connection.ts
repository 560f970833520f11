export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that the app calls. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
}
