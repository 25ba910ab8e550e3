import { normalizeWidth } from '../../domain/textInput.ts';
import {
  parseAmountCell,
  parseContractNumberCell,
  parseCycleCell,
  parseDateCell,
  parseEmailCell,
  parseNameCell,
  parsePhoneCell,
  parseShareCell,
  parseStageCell,
  parseStatusCell,
} from './cellParsers.ts';

export const COLUMNS = {
  client: { en: 'Client', zh: '客户名称', parse: parseNameCell },
  contact: { en: 'Contact', zh: '联系人', parse: parseNameCell },
  phone: { en: 'Phone', zh: '联系电话', parse: parsePhoneCell },
  clientAddress: { en: 'Client address', zh: '客户地址', parse: parseNameCell },
  store: { en: 'Store', zh: '门店名称', parse: parseNameCell },
  storeAddress: { en: 'Store address', zh: '门店地址', parse: parseNameCell },
  ownerEmail: { en: 'Owner e-mail', zh: '负责人邮箱', parse: parseEmailCell },
  engineerEmail: { en: 'Engineer e-mail', zh: '工程师邮箱', parse: parseEmailCell },
  stage: { en: 'Stage', zh: '阶段', parse: parseStageCell },
  partner: { en: 'Partner', zh: '合作方', parse: parseNameCell },
  number: { en: 'Contract number', zh: '合同编号', parse: parseContractNumberCell },
  parentNumber: { en: 'Parent contract', zh: '主合同编号', parse: parseContractNumberCell },
  startDate: { en: 'Start date', zh: '开始日期', parse: parseDateCell },
  endDate: { en: 'End date', zh: '结束日期', parse: parseDateCell },
  cycle: { en: 'Cycle', zh: '结算周期', parse: parseCycleCell },
  clientFee: { en: 'Client fee', zh: '客户费用', parse: parseAmountCell },
  payable: { en: 'Payable', zh: '应付金额', parse: parseAmountCell },
  sharePct: { en: 'Share %', zh: '分成比例', parse: parseShareCell },
  status: { en: 'Status', zh: '状态', parse: parseStatusCell },
};

export type Column = keyof typeof COLUMNS;

export type ColumnValues = {
  [Name in Column]?: Extract<ReturnType<(typeof COLUMNS)[Name]['parse']>, { ok: true }>['value'];
};

/** Drops case, spaces, punctuation and a currency unit. A scale such as 万元 stays in the key. */
function getHeaderKey(header: string): string {
  return normalizeWidth(header)
    .toLowerCase()
    .replace(/\((元|cny|rmb)\)/, '')
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

const COLUMNS_BY_HEADER_KEY = new Map(
  Object.entries(COLUMNS).flatMap(([column, { en, zh }]) =>
    [en, zh, en + zh, zh + en].map((header) => [getHeaderKey(header), column as Column] as const),
  ),
);

/** Returns the column that `header` names in English, Chinese or both. */
export function findColumn(header: string): Column | undefined {
  return COLUMNS_BY_HEADER_KEY.get(getHeaderKey(header));
}
