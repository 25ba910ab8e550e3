import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BillKind } from '../../domain/enums.ts';
import { defineIdColumn } from './columns.ts';

export class Payment extends Model<InferAttributes<Payment>, InferCreationAttributes<Payment>> {
  declare id: CreationOptional<string>;
  declare billId: string;
  declare clientId: string;
  declare partnerId: string | null;
  declare kind: BillKind;
  declare amountCents: number;
  declare paidOn: string;
  declare reference: string;
  declare recordedBy: string;
  declare voided: CreationOptional<boolean>;
  declare voidReason: CreationOptional<string | null>;
  declare createdAt: Date;
}

export function initPayment(sequelize: Sequelize): void {
  Payment.init(
    {
      id: defineIdColumn(),
      billId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      partnerId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      amountCents: DataTypes.BIGINT,
      paidOn: DataTypes.DATEONLY,
      reference: DataTypes.TEXT,
      recordedBy: DataTypes.UUID,
      voided: { type: DataTypes.BOOLEAN, defaultValue: false },
      voidReason: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'payments' },
  );
}
