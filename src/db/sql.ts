import type { SqlValue } from '@/services/SqlConnection';

import type { Reader, Transaction } from './Database';

/** A piece of a query, together with the values for its placeholders. */
export interface Sql {
  text: string;
  parameters: SqlValue[];
}

function asSql(part: Sql | SqlValue): Sql {
  return typeof part === 'object' && part !== null ? part : { text: '?', parameters: [part] };
}

/** Builds a query from pieces. An embedded value becomes a bound parameter, never query text. */
export function sql(literals: TemplateStringsArray, ...embedded: (Sql | SqlValue)[]): Sql {
  const parts = embedded.map(asSql);
  return {
    text: literals.map((literal, index) => literal + (parts[index]?.text ?? '')).join(''),
    parameters: parts.flatMap((part) => part.parameters),
  };
}

/** The right-hand side of an IN, for a list of any length. */
export function listOf(values: SqlValue[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function select<Row>(reader: Reader, query: Sql): Promise<Row[]> {
  return reader.all<Row>(query.text, query.parameters);
}

export function execute(transaction: Transaction, statement: Sql): Promise<void> {
  return transaction.run(statement.text, statement.parameters);
}
