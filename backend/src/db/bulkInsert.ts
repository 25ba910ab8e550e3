import type {
  CreationAttributes,
  Model,
  ModelAttributeColumnOptions,
  ModelStatic,
} from 'sequelize';
import { queryRows } from './sql.ts';

/** Small enough that serializing a chunk does not delay other requests. */
export const CHUNK_ROW_COUNT = 2_000;

/** Splits `rows` into the chunks that one INSERT statement each carries. */
export function* splitIntoChunks<Row>(rows: Row[]): Generator<Row[]> {
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    yield rows.slice(offset, offset + CHUNK_ROW_COUNT);
  }
}

function getDefaultValue({ defaultValue }: ModelAttributeColumnOptions): unknown {
  return typeof defaultValue === 'function' ? defaultValue() : defaultValue;
}

/** Inserts `rows` with the model's defaults. Unlike `bulkCreate`, it builds no model instances. */
export async function insertRows<Row extends Model>(
  model: ModelStatic<Row>,
  rows: CreationAttributes<Row>[],
): Promise<void> {
  const attributes = Object.entries<ModelAttributeColumnOptions>(model.getAttributes());
  const columns = attributes.map(([, { field }]) => `"${field}"`).join(', ');

  function convertToColumnValues(row: Record<string, unknown>): Record<string, unknown> {
    const values: Record<string, unknown> = {};
    for (const [name, attribute] of attributes) {
      values[attribute.field ?? name] = row[name] ?? getDefaultValue(attribute);
    }
    return values;
  }

  for (const chunk of splitIntoChunks(rows)) {
    await queryRows(
      `INSERT INTO ${model.tableName} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::${model.tableName}, $json)`,
      { json: JSON.stringify(chunk.map(convertToColumnValues)) },
    );
  }
}
