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
import { User } from './User.ts';

export class StageEvent extends Model<
  InferAttributes<StageEvent>,
  InferCreationAttributes<StageEvent>
> {
  declare id: CreationOptional<string>;
  declare storeId: string;
  declare fromStage: number;
  declare toStage: number;
  declare note: string;
  declare photoIds: string[];
  declare actorId: string;
  declare at: Date;

  declare actor: NonAttribute<User>;
}

export function initStageEvent(sequelize: Sequelize): void {
  StageEvent.init(
    {
      id: defineIdColumn(),
      storeId: DataTypes.UUID,
      fromStage: DataTypes.INTEGER,
      toStage: DataTypes.INTEGER,
      note: DataTypes.TEXT,
      photoIds: DataTypes.ARRAY(DataTypes.UUID),
      actorId: DataTypes.UUID,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'stage_events' },
  );
  StageEvent.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
}
