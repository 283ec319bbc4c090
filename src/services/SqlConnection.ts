export type SqlValue = string | number | null;

/** One open SQLite database, with FTS5 and its trigram tokenizer. */
export interface SqlConnection {
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  all<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
}
