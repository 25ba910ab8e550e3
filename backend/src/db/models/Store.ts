import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import { defineIdColumn } from './columns.ts';
import { Client } from './Client.ts';
import { Partner } from './Partner.ts';
import { User } from './User.ts';

export class Store extends Model<InferAttributes<Store>, InferCreationAttributes<Store>> {
  declare id: CreationOptional<string>;
  declare clientId: string;
  declare name: string;
  declare address: string;
  declare engineerId: CreationOptional<string | null>;
  declare partnerId: CreationOptional<string | null>;
  declare stage: CreationOptional<number>;
  declare stageUpdatedAt: Date;
  declare archived: CreationOptional<boolean>;
  declare createdAt: Date;
  declare updatedAt: Date;

  declare client: NonAttribute<Client>;
  declare engineer: NonAttribute<User | null>;
  declare partner: NonAttribute<Partner | null>;
}

export function initStore(sequelize: Sequelize): void {
  Store.init(
    {
      id: defineIdColumn(),
      clientId: DataTypes.UUID,
      name: DataTypes.TEXT,
      address: DataTypes.TEXT,
      engineerId: DataTypes.UUID,
      partnerId: DataTypes.UUID,
      stage: { type: DataTypes.INTEGER, defaultValue: 1 },
      stageUpdatedAt: DataTypes.DATE,
      archived: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'stores' },
  );
  Store.belongsTo(Client, { as: 'client', foreignKey: 'clientId' });
  Store.belongsTo(User, { as: 'engineer', foreignKey: 'engineerId' });
  Store.belongsTo(Partner, { as: 'partner', foreignKey: 'partnerId' });
}
