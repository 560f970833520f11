import type { SqlConnection } from '@/services/sql-connection';

/** Rejects each statement that matches the regular expression in `sessionStorage.failSql`. */
export function injectFaults(connection: SqlConnection): SqlConnection {
  function checkSource(source: string): string {
    const pattern = sessionStorage.getItem('failSql');
    if (pattern && new RegExp(pattern).test(source)) throw new Error(`Injected failure: ${source}`);
    return source;
  }

  return {
    execAsync: async (source) => connection.execAsync(checkSource(source)),
    runAsync: async (source, parameters) => connection.runAsync(checkSource(source), parameters),
    getAllAsync: async (source, parameters) =>
      connection.getAllAsync(checkSource(source), parameters),
    getFirstAsync: async (source, parameters) =>
      connection.getFirstAsync(checkSource(source), parameters),
  };
}
