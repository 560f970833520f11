import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** Real SQLite in memory, with fault injection. */
export class MemoryConnection implements SqlConnection {
  /** Every statement received, in order. */
  readonly statements: string[] = [];
  private shouldFail: ((source: string) => boolean) | null = null;

  private constructor(private readonly database: Database) {}

  static async openConnection(): Promise<MemoryConnection> {
    const sqlite = await initSqlJs();
    return new MemoryConnection(new sqlite.Database());
  }

  /** Rejects one statement: the first that matches `pattern` after `skipCount` matches. */
  failNextStatement(pattern: RegExp, skipCount = 0): void {
    let matchCount = 0;
    this.shouldFail = (source) => pattern.test(source) && matchCount++ === skipCount;
  }

  /** Reads synchronously, for assertions. */
  selectRows<Row>(source: string, parameters: SqlValue[] = []): Row[] {
    const statement = this.database.prepare(source, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async execAsync(source: string): Promise<void> {
    this.recordStatement(source);
    this.database.exec(source);
  }

  async runAsync(source: string, parameters: SqlValue[]): Promise<void> {
    this.recordStatement(source);
    this.database.run(source, parameters);
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]> {
    this.recordStatement(source);
    return this.selectRows(source, parameters);
  }

  async getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null> {
    const [row] = await this.getAllAsync<Row>(source, parameters);
    return row ?? null;
  }

  private recordStatement(source: string): void {
    this.statements.push(source);
    if (this.shouldFail?.(source)) throw new Error(`Injected failure at statement: ${source}`);
  }
}
