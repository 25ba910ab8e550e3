import { describe, expect, it } from 'vitest';
import {
  CONTRACT_ROW,
  createSheet,
  parseFile,
  parseWorkbook,
  saveEditedWorkbook,
} from './workbooks.ts';

const DATE_CELL = new Date('2026-01-05');

function createSheetWithCell(header, content) {
  return createSheet([{ ...CONTRACT_ROW, Store: 'Harbor', [header]: content }]);
}

async function readValues(header, content) {
  return (await parseWorkbook(createSheetWithCell(header, content))).values[0];
}

async function readErrorMessages(header, content) {
  const { errors } = await parseWorkbook(createSheetWithCell(header, content));
  return errors.map(({ message }) => message);
}

describe('a date', () => {
  it.each([
    '2026-01-05',
    '2026/1/5',
    '2026.1.5',
    '2026年1月5日',
    '２０２６／１／５',
    ' 2026 年 1 月 5 日 ',
    '2026-01-05 00:00:00',
    '20260105',
    '5 Jan 2026',
    'January 5, 2026',
  ])('is read from the text "%s"', async (text) => {
    expect((await readValues('Start date', text)).startDate).toBe('2026-01-05');
  });

  it.each([
    ['a date cell', DATE_CELL],
    ['a date cell with a time', new Date('2026-01-05T23:59:00Z')],
    ['a custom Chinese format', { value: DATE_CELL, numFmt: 'yyyy"年"m"月"d"日"' }],
    ['a formula result', { formula: 'DATE(2026,1,5)', result: DATE_CELL }],
    ['a serial number', 46_027],
    ['the number 20260105', 20_260_105],
  ])('is read from %s', async (_form, content) => {
    expect((await readValues('Start date', content)).startDate).toBe('2026-01-05');
  });

  it('is read from the built-in Chinese format 31', async () => {
    const sheet = createSheetWithCell('Start date', DATE_CELL);
    const file = await saveEditedWorkbook(
      sheet,
      '/xl/styles.xml',
      'numFmtId="14"',
      'numFmtId="31"',
    );

    expect((await parseFile(file)).values[0].startDate).toBe('2026-01-05');
  });

  it.each(['date1904="1"', 'date1904="true"'])('is read in a workbook with %s', async (xml) => {
    const sheet = createSheetWithCell('Start date', DATE_CELL);
    sheet.workbook.properties.date1904 = true;
    const file = await saveEditedWorkbook(sheet, '/xl/workbook.xml', 'date1904="1"', xml);

    expect((await parseFile(file)).values[0].startDate).toBe('2026-01-05');
  });

  it.each([
    ['03/04/2026', 'is ambiguous'],
    ['26/1/5', 'is ambiguous'],
    ['5 Jan 26', 'is ambiguous'],
    ['2026年1月', 'is ambiguous'],
    [2026, 'is ambiguous'],
    ['2026-02-30', 'is not a date in the calendar'],
    [new Date('1999-12-31'), 'is outside 2000-01-01 to 2099-12-31'],
  ])('%j is an error that says it %s', async (content, cause) => {
    expect(await readErrorMessages('Start date', content)).toEqual([
      expect.stringContaining(cause),
    ]);
  });
});

describe('an amount', () => {
  it.each([
    ['a number', 10_000.5, 1_000_050],
    ['a number with binary rounding noise', 1100.0000000000002, 110_000],
    ['a formula result', { formula: '0.1+0.2', result: 0.1 + 0.2 }, 30],
    ['a formula result of zero', { formula: '1-1', result: 0 }, 0],
    ['a currency format', { value: 12.5, numFmt: '"RMB"#,##0.00;[Red]-#,##0.00' }, 1_250],
    ['text with a currency sign', '¥10,000.00', 1_000_000],
    ['full-width text', '￥１０，０００', 1_000_000],
  ])('is read from %s', async (_form, content, expectedCents) => {
    expect((await readValues('Client fee', content)).clientFee).toBe(expectedCents);
  });

  it.each([
    [1.005, 'has more than 2 decimal places'],
    [-1, 'is negative'],
    ['10,00', 'has an ambiguous separator'],
    ['$1,000', 'is not in CNY'],
    ['1.5万', 'is not a number'],
    ['¥', 'has no value'],
    [DATE_CELL, 'is not a number'],
    [100_000_000.01, 'is more than 100000000.00'],
    [{ formula: '1/0', result: { error: '#DIV/0!' } }, '"#DIV/0!" is a formula error'],
    [{ formula: '2*3' }, '"=2*3" has no saved result'],
  ])('%j is an error that says: %s', async (content, cause) => {
    expect(await readErrorMessages('Client fee', content)).toEqual([
      expect.stringContaining(cause),
    ]);
  });
});

describe('a share', () => {
  it.each([
    ['the number 25', 25, 25],
    ['the text 25', '25', 25],
    ['the text 25%', '25%', 25],
    ['full-width text', '２５％', 25],
    ['the text 0.5%', '0.5%', 0.5],
    ['a percent cell', { value: 0.25, numFmt: '0%' }, 25],
    ['a percent cell with decimals', { value: 0.1615, numFmt: '0.00%' }, 16.15],
    ['a percent cell below 1%', { value: 0.005, numFmt: '0.0%' }, 0.5],
    ['a number with a quoted percent sign', { value: 25, numFmt: '0"%"' }, 25],
    ['a number with an escaped percent sign', { value: 25, numFmt: '0\\%' }, 25],
  ])('is read from %s', async (_form, content, expectedPct) => {
    expect((await readValues('Share %', content)).sharePct).toBe(expectedPct);
  });

  it('is ambiguous as a fraction without a percent format', async () => {
    expect(await readErrorMessages('Share %', 0.25)).toEqual([
      '"0.25" is ambiguous. Type 0.25% or 25%.',
    ]);
  });
});

describe('text', () => {
  it.each([
    ['stray spaces', '\u3000Store \u00A0 21\n'],
    ['full-width letters and digits', 'Ｓｔｏｒｅ ２１'],
    ['zero-width marks', '\u200BStore 21'],
    ['rich text', { richText: [{ text: 'Store ', font: { bold: true } }, { text: '21' }] }],
    ['a formula', { formula: '"Store "&21', result: 'Store 21' }],
  ])('is read from a cell with %s', async (_form, content) => {
    expect((await readValues('Store', content)).store).toBe('Store 21');
  });

  it('keeps Chinese punctuation', async () => {
    expect((await readValues('Client', '湖畔（上海）')).client).toBe('湖畔（上海）');
  });

  it.each(['-', '/', '无', 'N/A', { formula: '""', result: '' }])(
    '%j is blank',
    async (content) => {
      const { values, errors } = await parseWorkbook(createSheetWithCell('Partner', content));

      expect({ partner: values[0].partner, errors }).toEqual({ partner: undefined, errors: [] });
    },
  );

  it('is read from a phone stored as a number', async () => {
    expect((await readValues('Phone', 13_800_000_000)).phone).toBe('13800000000');
  });

  it('is read from an e-mail hyperlink', async () => {
    const link = { text: 'Li@Example.com', hyperlink: 'mailto:Li@Example.com' };

    expect((await readValues('Owner e-mail', link)).ownerEmail).toBe('li@example.com');
  });
});

describe('a contract number', () => {
  it('keeps the trailing zero that its number format shows', async () => {
    expect((await readValues('Contract number', { value: 2026.1, numFmt: '0.00' })).number).toBe(
      '2026.10',
    );
  });

  it('keeps the prefix and zeros that its number format shows', async () => {
    const cell = { value: 7, numFmt: '"HT-"0000' };

    expect((await readValues('Contract number', cell)).number).toBe('HT-0007');
  });

  it.each([
    [DATE_CELL, 'is stored as a date'],
    [2_026_010_500_000_010, 'keeps only 15 digits'],
  ])('%j is an error that says it %s', async (content, cause) => {
    expect(await readErrorMessages('Contract number', content)).toEqual([
      expect.stringContaining(cause),
    ]);
  });
});

describe('a choice', () => {
  it.each([
    ['Cycle', '月付', { cycle: 'monthly' }],
    ['Cycle', '季付', { cycle: 'quarterly' }],
    ['Cycle', ' QUARTERLY ', { cycle: 'quarterly' }],
    ['Status', '草稿', { status: 'draft' }],
    ['Status', '生效', { status: 'active' }],
    ['Stage', '３', { stage: 3 }],
    ['Stage', '已验收', { stage: 8 }],
    ['Stage', 'on-site survey', { stage: 3 }],
  ])('in %s is read from "%s"', async (header, text, expectedValues) => {
    expect(await readValues(header, text)).toMatchObject(expectedValues);
  });

  it.each([
    ['Cycle', '年付', '"年付" is not monthly (月付) or quarterly (季付).'],
    ['Status', 'ended', '"ended" is not draft (草稿) or active (生效).'],
    ['Stage', 9, `"9" is not a stage's name or its number from 1 to 8.`],
  ])('in %s lists the valid values for %j', async (header, content, expectedMessage) => {
    expect(await readErrorMessages(header, content)).toEqual([expectedMessage]);
  });
});
