export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection. Calls run one at a time, in the order they were made. */
export interface SqlDatabase {
  selectRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction. */
  runStatements(statements: SqlStatement[]): Promise<void>;
}

/** Synchronous storage for preferences and drafts, shared by all tabs of a browser. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

/** Where Firebase Authentication keeps its refresh data on a phone. */
export interface AuthStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
