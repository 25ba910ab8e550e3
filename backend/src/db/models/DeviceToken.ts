import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class DeviceToken extends Model<
  InferAttributes<DeviceToken>,
  InferCreationAttributes<DeviceToken>
> {
  declare token: string;
  declare userId: string;
  declare platform: string;
  declare updatedAt: Date;
}

export function initDeviceToken(sequelize: Sequelize): void {
  DeviceToken.init(
    {
      token: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      platform: DataTypes.TEXT,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'device_tokens' },
  );
}
