import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BillKind } from '../../domain/enums.ts';
import type { ContractAmounts } from '../../domain/profit.ts';
import { defineIdColumn } from './columns.ts';

export class Bill extends Model<InferAttributes<Bill>, InferCreationAttributes<Bill>> {
  declare id: CreationOptional<string>;
  declare contractId: string;
  declare clientId: string;
  declare partnerId: CreationOptional<string | null>;
  declare kind: BillKind;
  declare periodMonth: string;
  declare amountCents: number;
  declare paidCents: CreationOptional<number>;
  declare writtenOffCents: CreationOptional<number>;
  declare writtenOffOn: CreationOptional<string | null>;
  declare dueDate: string;
  declare voided: CreationOptional<boolean>;
  declare shareBasis: CreationOptional<ContractAmounts | null>;
  declare generationId: CreationOptional<string | null>;
  declare createdAt: Date;
  declare updatedAt: Date;
}

export function initBill(sequelize: Sequelize): void {
  Bill.init(
    {
      id: defineIdColumn(),
      contractId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      partnerId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      periodMonth: DataTypes.TEXT,
      amountCents: DataTypes.BIGINT,
      paidCents: { type: DataTypes.BIGINT, defaultValue: 0 },
      writtenOffCents: { type: DataTypes.BIGINT, defaultValue: 0 },
      writtenOffOn: DataTypes.DATEONLY,
      dueDate: DataTypes.DATEONLY,
      voided: { type: DataTypes.BOOLEAN, defaultValue: false },
      shareBasis: DataTypes.JSONB,
      generationId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'bills' },
  );
}
