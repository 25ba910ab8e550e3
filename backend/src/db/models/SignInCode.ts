import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class SignInCode extends Model<
  InferAttributes<SignInCode>,
  InferCreationAttributes<SignInCode>
> {
  declare userId: string;
  declare codeHash: string;
  declare wrongAttemptCount: number;
  declare expiresAt: Date;
}

export function initSignInCode(sequelize: Sequelize): void {
  SignInCode.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      codeHash: DataTypes.TEXT,
      wrongAttemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
}
