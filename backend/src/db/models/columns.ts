import { DataTypes, type Model, type ModelAttributeColumnOptions } from 'sequelize';
import { v7 as createUuid } from 'uuid';

// Sequelize mutates column options, so each model needs its own objects.

/** Version 7 UUIDs increase with time, which keeps inserts at the end of an index. */
export function defineIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: () => createUuid() };
}

/** pg returns DECIMAL as a string; the getter converts `attributeName` to a number. */
export function definePercentColumn(attributeName: string): ModelAttributeColumnOptions {
  return {
    type: DataTypes.DECIMAL(5, 2),
    get(this: Model): number {
      return Number(this.getDataValue(attributeName));
    },
  };
}
