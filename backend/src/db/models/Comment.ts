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

export class Comment extends Model<InferAttributes<Comment>, InferCreationAttributes<Comment>> {
  declare id: CreationOptional<string>;
  declare storeId: string;
  declare authorId: string;
  declare authorPartnerId: CreationOptional<string | null>;
  declare body: string;
  declare at: Date;

  declare author: NonAttribute<User>;
}

export function initComment(sequelize: Sequelize): void {
  Comment.init(
    {
      id: defineIdColumn(),
      storeId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      authorPartnerId: DataTypes.UUID,
      body: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'comments' },
  );
  Comment.belongsTo(User, { as: 'author', foreignKey: 'authorId' });
}
