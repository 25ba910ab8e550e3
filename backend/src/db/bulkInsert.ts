import type {
  CreationAttributes,
  Model,
  ModelAttributeColumnOptions,
  ModelStatic,
} from 'sequelize';
import { queryRows } from './sql.ts';

/** Small enough that serializing a chunk does not delay other requests. */
const CHUNK_ROW_COUNT = 5_000;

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

  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    const chunk = rows.slice(offset, offset + CHUNK_ROW_COUNT).map(convertToColumnValues);
    await queryRows(
      `INSERT INTO ${model.tableName} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::${model.tableName}, $json)`,
      { json: JSON.stringify(chunk) },
    );
  }
}
