import type { FindOptions, Model, ModelStatic } from 'sequelize';
import { BusinessRuleError } from './problems.ts';

/** Returns the record that the request field `field` refers to, or throws `unknown_reference`. */
export async function findReference<Row extends Model>(
  model: ModelStatic<Row>,
  field: string,
  id: string,
  options: Pick<FindOptions, 'lock'> = {},
): Promise<Row> {
  const record = await model.findByPk(id, options);
  if (!record) {
    throw new BusinessRuleError('unknown_reference', `${field} ${id} does not exist`, { field });
  }
  return record;
}
