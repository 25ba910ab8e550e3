import { describe, expect, it } from 'vitest';
import {
  addSheet,
  CONTRACT_ROW,
  CONTRACT_VALUES,
  createSheet,
  parseWorkbook,
} from './workbooks.ts';

const SECOND_ROW = { ...CONTRACT_ROW, 'Contract number': 'HT-002' };
const SECOND_VALUES = { ...CONTRACT_VALUES, number: 'HT-002' };

describe('the header', () => {
  it('is read in Chinese', async () => {
    const sheet = createSheet([
      {
        客户名称: 'Lakeside Foods',
        联系人: '李明',
        联系电话: '13800000000',
        客户地址: '湖滨路18号',
        门店名称: '港口店',
        门店地址: '港口路1号',
        负责人邮箱: 'owner@example.com',
        工程师邮箱: 'engineer@example.com',
        阶段: 3,
        合作方: '北方渠道',
        合同编号: 'HT-001',
        主合同编号: 'HT-000',
        开始日期: '2026-01-05',
        结束日期: '2027-01-04',
        结算周期: '月付',
        客户费用: 10_000,
        应付金额: 6_000,
        分成比例: 25,
        状态: '草稿',
      },
    ]);

    expect((await parseWorkbook(sheet)).values).toEqual([
      {
        ...CONTRACT_VALUES,
        contact: '李明',
        phone: '13800000000',
        clientAddress: '湖滨路18号',
        store: '港口店',
        storeAddress: '港口路1号',
        ownerEmail: 'owner@example.com',
        engineerEmail: 'engineer@example.com',
        stage: 3,
        partner: '北方渠道',
        parentNumber: 'HT-000',
        status: 'draft',
      },
    ]);
  });

  it('is read in any order', async () => {
    const sheet = createSheet([Object.fromEntries(Object.entries(CONTRACT_ROW).reverse())]);

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES]);
  });

  it.each([' CLIENT  FEE ', 'Client\nfee*', 'client_fee', '客户费用（元）', 'Client fee/客户费用'])(
    'may spell a column as %j',
    async (header) => {
      const sheet = createSheet([CONTRACT_ROW]);
      sheet.getCell('F1').value = header;

      expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES]);
    },
  );

  it('does not take a column in ten thousands for one in yuan', async () => {
    const sheet = createSheet([CONTRACT_ROW]);
    sheet.getCell('F1').value = '客户费用（万元）';

    expect((await parseWorkbook(sheet)).errors).toMatchObject([
      { columnLabel: 'Client fee/客户费用 (not in the header)' },
    ]);
  });

  it('is found below a title', async () => {
    const sheet = createSheet([CONTRACT_ROW]);
    sheet.insertRows(1, [['2026 年合同台账'], ['Client', 'All'], []]);

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES]);
  });

  it('may have extra columns', async () => {
    const sheet = createSheet([{ 序号: 1, ...CONTRACT_ROW, Remarks: { error: '#REF!' } }]);

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES]);
  });

  it('gets a warning for a column that is ignored', async () => {
    const sheet = createSheet([{ ...CONTRACT_ROW, Staus: 'draft' }]);

    expect((await parseWorkbook(sheet)).warnings).toMatchObject([{ columnLabel: 'I (Staus)' }]);
  });

  it('may not name a column twice', async () => {
    const sheet = createSheet([{ ...CONTRACT_ROW, 客户费用: 5 }]);

    expect((await parseWorkbook(sheet)).errors).toMatchObject([
      { rowNumber: 1, columnLabel: 'I (客户费用)' },
    ]);
  });
});

describe('rows', () => {
  it('may be separated by empty rows', async () => {
    const sheet = createSheet([{}, CONTRACT_ROW, {}, { Client: '  ' }, SECOND_ROW]);

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES, SECOND_VALUES]);
  });

  it('keep the numbers that the spreadsheet shows', async () => {
    const sheet = createSheet([{}, { ...CONTRACT_ROW, Cycle: 'weekly' }]);
    sheet.insertRow(1, ['Title']);

    expect((await parseWorkbook(sheet)).errors).toMatchObject([
      { rowNumber: 4, columnLabel: 'E (Cycle)' },
    ]);
  });

  it.each([
    [{ Client: '合 计', 'Client fee': { formula: 'SUM(F2:F2)', result: 10_000 } }, 'totals row'],
    [{ Cycle: 'Total:', 'Client fee': 10_000 }, 'totals row'],
    [{ Client: '备注：金额含税' }, 'note'],
    [{ Client: 'Client', Cycle: 'Cycle' }, 'repeats the header'],
    [{ Remarks: 'Checked' }, 'only in ignored columns'],
  ])('such as %j are skipped with the warning "%s"', async (row, reason) => {
    expect(await parseWorkbook(createSheet([CONTRACT_ROW, row]))).toMatchObject({
      values: [CONTRACT_VALUES],
      warnings: expect.arrayContaining([
        { sheetName: 'Contracts', rowNumber: 3, message: expect.stringContaining(reason) },
      ]),
    });
  });

  it('may have a client named Total', async () => {
    const sheet = createSheet([{ ...CONTRACT_ROW, Client: 'Total' }]);

    expect((await parseWorkbook(sheet)).values).toEqual([{ ...CONTRACT_VALUES, client: 'Total' }]);
  });

  it.each([
    ['a client', { ...CONTRACT_ROW, Client: null }, 'A (Client)'],
    [
      'a number for their terms',
      { ...CONTRACT_ROW, 'Contract number': null },
      'B (Contract number)',
    ],
    ['every term of their contract', { ...CONTRACT_ROW, Payable: null }, 'G (Payable)'],
    ['a store for their stage', { Client: 'Lakeside Foods', Store: null, Stage: 3 }, 'B (Store)'],
  ])('need %s', async (_requirement, row, columnLabel) => {
    expect((await parseWorkbook(createSheet([row]))).errors).toMatchObject([
      { columnLabel, message: expect.stringContaining('Required') },
    ]);
  });
});

describe('merged cells', () => {
  it('give their client to each row', async () => {
    const sheet = createSheet([CONTRACT_ROW, { ...SECOND_ROW, Client: null }]);
    sheet.mergeCells('A2:A3');

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES, SECOND_VALUES]);
  });

  it('are an error in an amount', async () => {
    const sheet = createSheet([CONTRACT_ROW, SECOND_ROW]);
    sheet.mergeCells('F2:F3');

    expect((await parseWorkbook(sheet)).errors).toMatchObject([
      { rowNumber: 3, columnLabel: 'F (Client fee)' },
    ]);
  });

  it('are a section title if they span a row', async () => {
    const sheet = createSheet([{ Client: '华东区' }, CONTRACT_ROW]);
    sheet.mergeCells('A2:H2');

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES]);
  });
});

describe('sheets', () => {
  it('are all read if they have a header', async () => {
    const sheet = createSheet([CONTRACT_ROW]);
    addSheet(sheet.workbook, 'South', [SECOND_ROW]);

    expect((await parseWorkbook(sheet)).values).toEqual([CONTRACT_VALUES, SECOND_VALUES]);
  });

  it('are skipped with a warning if they only describe the columns', async () => {
    const sheet = createSheet([CONTRACT_ROW]);
    addSheet(sheet.workbook, 'Help', [{ Column: 'Client' }, { Column: 'Anything else' }]);

    expect(await parseWorkbook(sheet)).toMatchObject({
      values: [CONTRACT_VALUES],
      warnings: [{ sheetName: 'Help' }],
    });
  });

  it('are skipped with a warning if they are hidden', async () => {
    const sheet = createSheet([CONTRACT_ROW]);
    addSheet(sheet.workbook, 'Old', [SECOND_ROW]).state = 'hidden';

    expect(await parseWorkbook(sheet)).toMatchObject({
      values: [CONTRACT_VALUES],
      warnings: [{ sheetName: 'Old', message: 'Skipped: it is hidden.' }],
    });
  });
});
