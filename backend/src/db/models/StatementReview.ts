import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import type { ReviewDecision, StatementFigures } from '../../domain/statements.ts';
import { defineIdColumn } from './columns.ts';
import { User } from './User.ts';

export class StatementReview extends Model<
  InferAttributes<StatementReview>,
  InferCreationAttributes<StatementReview>
> {
  declare id: CreationOptional<string>;
  declare partnerId: string;
  declare month: string;
  declare decision: ReviewDecision;
  declare comment: string;
  declare figures: StatementFigures;
  declare reviewedBy: string;
  declare at: Date;

  declare reviewer: NonAttribute<User>;
}

export function initStatementReview(sequelize: Sequelize): void {
  StatementReview.init(
    {
      id: defineIdColumn(),
      partnerId: DataTypes.UUID,
      month: DataTypes.TEXT,
      decision: DataTypes.TEXT,
      comment: DataTypes.TEXT,
      figures: DataTypes.JSONB,
      reviewedBy: DataTypes.UUID,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'statement_reviews' },
  );
  StatementReview.belongsTo(User, { as: 'reviewer', foreignKey: 'reviewedBy' });
}
