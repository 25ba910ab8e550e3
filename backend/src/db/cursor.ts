import { queryRows } from './sql.ts';

export const FETCH_ROW_COUNT = 1_000;

/** Yields the rows of `sql` in batches. A transaction is required, and may call this only once. */
export async function* queryRowBatches<Row extends object>(sql: string): AsyncGenerator<Row[]> {
  await queryRows(`DECLARE row_batches NO SCROLL CURSOR FOR ${sql}`);
  let rows: Row[];
  do {
    rows = await queryRows<Row>(`FETCH ${FETCH_ROW_COUNT} FROM row_batches`);
    yield rows;
  } while (rows.length === FETCH_ROW_COUNT);
}
