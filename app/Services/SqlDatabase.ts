export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Executes all `statements` atomically. Each entry holds exactly one SQL statement. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

export type OpenDatabase = () => Promise<SqlDatabase>;
