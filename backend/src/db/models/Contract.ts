import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { ContractStatus, Cycle } from '../../domain/enums.ts';
import { defineIdColumn, definePercentColumn } from './columns.ts';

export class Contract extends Model<InferAttributes<Contract>, InferCreationAttributes<Contract>> {
  declare id: CreationOptional<string>;
  declare number: string;
  declare clientId: string;
  declare storeId: CreationOptional<string | null>;
  declare parentId: CreationOptional<string | null>;
  declare partnerId: CreationOptional<string | null>;
  declare renewedFromId: CreationOptional<string | null>;
  declare startDate: string;
  declare endDate: string;
  declare cycle: Cycle;
  declare clientFeeCents: number;
  declare payableCents: number;
  declare partnerSharePct: number;
  declare paymentTermDays: CreationOptional<number>;
  declare firstBillingMonth: CreationOptional<string | null>;
  declare keptBillIds: CreationOptional<string[]>;
  declare status: CreationOptional<ContractStatus>;
  declare createdBy: string;
  declare createdAt: Date;
  declare updatedAt: Date;
}

export function initContract(sequelize: Sequelize): void {
  Contract.init(
    {
      id: defineIdColumn(),
      number: DataTypes.TEXT,
      clientId: DataTypes.UUID,
      storeId: DataTypes.UUID,
      parentId: DataTypes.UUID,
      partnerId: DataTypes.UUID,
      renewedFromId: DataTypes.UUID,
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
      cycle: DataTypes.TEXT,
      clientFeeCents: DataTypes.BIGINT,
      payableCents: DataTypes.BIGINT,
      partnerSharePct: definePercentColumn('partnerSharePct'),
      paymentTermDays: { type: DataTypes.INTEGER, defaultValue: 0 },
      firstBillingMonth: DataTypes.TEXT,
      keptBillIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: () => [] },
      status: { type: DataTypes.TEXT, defaultValue: 'draft' },
      createdBy: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'contracts' },
  );
}
