import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import type { Language, Role } from '../../domain/enums.ts';
import { defineIdColumn } from './columns.ts';
import { Partner } from './Partner.ts';

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  declare email: string;
  declare displayName: string;
  declare role: Role;
  declare partnerId: CreationOptional<string | null>;
  declare active: CreationOptional<boolean>;
  declare language: CreationOptional<Language>;
  declare notificationsEnabled: CreationOptional<boolean>;
  declare createdAt: Date;
  declare updatedAt: Date;

  declare partner: NonAttribute<Partner | null>;
}

export function initUser(sequelize: Sequelize): void {
  User.init(
    {
      id: defineIdColumn(),
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      role: DataTypes.TEXT,
      partnerId: DataTypes.UUID,
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
      language: { type: DataTypes.TEXT, defaultValue: 'zh' },
      notificationsEnabled: { type: DataTypes.BOOLEAN, defaultValue: true },
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'users' },
  );
  User.belongsTo(Partner, { as: 'partner', foreignKey: 'partnerId' });
}
