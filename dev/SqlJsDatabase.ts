import type { SqlDatabase, SqlStatement, SqlValue } from '@Services/SqlDatabase';
import type { Database } from 'sql.js';

/** SQLite compiled to WebAssembly. `onCommit` runs after each transaction, to persist the file. */
export class SqlJsDatabase implements SqlDatabase {
  constructor(
    private readonly database: Database,
    private readonly onCommit?: (database: Database) => void,
  ) {}

  async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = this.database.prepare(sql);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async executeTransaction(statements: SqlStatement[]): Promise<void> {
    this.database.run('BEGIN');
    try {
      statements.forEach(({ sql, parameters }) => this.database.run(sql, parameters));
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
    this.onCommit?.(this.database);
  }
}
