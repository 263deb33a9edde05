import type { Database } from 'sql.js';
import type { SqlConnection, SqlRow } from '../src/data/SqlConnection';

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlRow[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlRow);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
