import type { SampleClient, SampleStore } from './types.ts';

const PARENT_NUMBER = 'HT-1001';
const STORES_PER_MONTH = 10;
const STREETS = `
  南京西路 淮海中路 徐家汇路 陆家嘴环路 四川北路 愚园路 大学路 张杨路 虹桥路 天山路
  长寿路 控江路 漕溪北路 金桥路 七莘路 共和新路 西藏南路 衡山路 武宁路 吴中路
  祖冲之路 龙阳路 沪闵路 真北路 牡丹江路 中山西路 浦东南路 田林路 仙霞路 大连路`
  .trim()
  .split(/\s+/);

function buildStore(street: string, index: number): SampleStore {
  const rolloutMonthIndex = Math.floor(index / STORES_PER_MONTH);
  const priceTier = index % 4;
  return {
    name: `${street}店`,
    address: `上海市${street}${68 + index * 23}号`,
    contract: {
      number: `${PARENT_NUMBER}-${String(index + 1).padStart(2, '0')}`,
      parentNumber: PARENT_NUMBER,
      startMonthOffset: -12 + rolloutMonthIndex,
      monthCount: 24 - rolloutMonthIndex,
      clientFeeCents: 420_000 + priceTier * 60_000,
      payableCents: 270_000 + priceTier * 35_000,
    },
  };
}

/** A chain with 30 child contracts. Its late payment five months ago made that month a loss. */
export const CHAIN_CLIENT: SampleClient = {
  name: '青禾茶饮（上海）有限公司',
  contactName: '周雅',
  contactPhone: '13800000101',
  address: '上海市静安区江宁路212号18楼',
  notes: '总部每月 20 日统一付款，对账单请按门店列明。',
  createdMonthOffset: -15,
  owner: 'business',
  engineer: 'chen.hao',
  partnerUser: 'partner',
  contracts: [
    {
      number: PARENT_NUMBER,
      startMonthOffset: -12,
      monthCount: 24,
      clientFeeCents: 1_000_000,
      payableCents: 600_000,
    },
  ],
  stores: STREETS.map(buildStore),
  paymentDay: 20,
  unpaidMonthOffsets: [-5, 0],
};
