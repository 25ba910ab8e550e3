import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Language, NotificationTargetType, NotificationType } from '../../domain/enums.ts';
import { defineIdColumn } from './columns.ts';

export type NotificationTranslations = Record<Language, { title: string; body: string }>;

export class Notification extends Model<
  InferAttributes<Notification>,
  InferCreationAttributes<Notification>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare type: NotificationType;
  declare translations: NotificationTranslations;
  declare targetType: CreationOptional<NotificationTargetType | null>;
  declare targetId: CreationOptional<string | null>;
  declare targetParams: CreationOptional<Record<string, string> | null>;
  declare read: CreationOptional<boolean>;
  declare at: Date;
}

export function initNotification(sequelize: Sequelize): void {
  Notification.init(
    {
      id: defineIdColumn(),
      userId: DataTypes.UUID,
      type: DataTypes.TEXT,
      translations: DataTypes.JSONB,
      targetType: DataTypes.TEXT,
      targetId: DataTypes.UUID,
      targetParams: DataTypes.JSONB,
      read: { type: DataTypes.BOOLEAN, defaultValue: false },
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'notifications' },
  );
}
