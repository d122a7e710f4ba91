export type SqlValue = string | number | null;

/** The driver operations that Drizzle's SQLite proxy needs. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}
