import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { ClientStatus } from '../../domain/enums.ts';
import { defineIdColumn } from './columns.ts';

export class Client extends Model<InferAttributes<Client>, InferCreationAttributes<Client>> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare contactName: string;
  declare contactPhone: string;
  declare address: string;
  declare notes: CreationOptional<string>;
  declare status: CreationOptional<ClientStatus>;
  declare statusReason: CreationOptional<string | null>;
  declare ownerId: string;
  declare createdAt: Date;
  declare updatedAt: Date;
}

export function initClient(sequelize: Sequelize): void {
  Client.init(
    {
      id: defineIdColumn(),
      name: DataTypes.TEXT,
      contactName: DataTypes.TEXT,
      contactPhone: DataTypes.TEXT,
      address: DataTypes.TEXT,
      notes: { type: DataTypes.TEXT, defaultValue: '' },
      status: { type: DataTypes.TEXT, defaultValue: 'prospect' },
      statusReason: DataTypes.TEXT,
      ownerId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'clients' },
  );
}
