import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { defineIdColumn, definePercentColumn } from './columns.ts';

export class Partner extends Model<InferAttributes<Partner>, InferCreationAttributes<Partner>> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare contactPhone: string;
  declare defaultSharePct: number;
  declare createdAt: Date;
  declare updatedAt: Date;
}

export function initPartner(sequelize: Sequelize): void {
  Partner.init(
    {
      id: defineIdColumn(),
      name: DataTypes.TEXT,
      contactPhone: DataTypes.TEXT,
      defaultSharePct: definePercentColumn('defaultSharePct'),
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'partners' },
  );
}
