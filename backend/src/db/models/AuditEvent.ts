import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import type { AuditAction } from '../../domain/enums.ts';
import { defineIdColumn } from './columns.ts';
import { User } from './User.ts';

export class AuditEvent extends Model<
  InferAttributes<AuditEvent>,
  InferCreationAttributes<AuditEvent>
> {
  declare id: CreationOptional<string>;
  declare recordType: string;
  declare recordId: string;
  declare action: AuditAction;
  declare actorId: CreationOptional<string | null>;
  declare oldValues: Record<string, unknown>;
  declare newValues: Record<string, unknown>;
  declare reason: CreationOptional<string | null>;
  declare at: Date;

  declare actor: NonAttribute<User | null>;
}

export function initAuditEvent(sequelize: Sequelize): void {
  AuditEvent.init(
    {
      id: defineIdColumn(),
      recordType: DataTypes.TEXT,
      recordId: DataTypes.UUID,
      action: DataTypes.TEXT,
      actorId: DataTypes.UUID,
      oldValues: DataTypes.JSONB,
      newValues: DataTypes.JSONB,
      reason: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'audit_events' },
  );
  AuditEvent.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
}
