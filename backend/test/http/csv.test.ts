import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { createCsvStream, defineMoneyColumn, defineTextColumn } from '../../src/http/csv.ts';

const textColumn = defineTextColumn({ en: 'Name', zh: '名称' }, (text) => text);
const moneyColumn = defineMoneyColumn({ en: 'Amount', zh: '金额' }, (cents) => cents);

function writeCsv(column, values) {
  return buffer(createCsvStream([column], [values], 'en'));
}

async function writeCell(column, value) {
  return parse(await writeCsv(column, [value]), { bom: true })[1][0];
}

it('starts with the UTF-8 byte-order mark', async () => {
  expect([...(await writeCsv(textColumn, [])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each([
  ['a,b', '"a,b"'],
  ['a "b"', '"a ""b"""'],
  ['a\nb', '"a\nb"'],
  ['a\rb', '"a\rb"'],
  ['百味茶饮', '百味茶饮'],
])('writes %j as the RFC 4180 field %j', async (text, expectedField) => {
  expect(String(await writeCsv(textColumn, [text]))).toBe(`\uFEFFName\r\n${expectedField}\r\n`);
});

it.each(['=A1', '+A1', '-A1', '@A1', '\tA1', '\rA1', '＝A1', '00123456789012345678', '1E5', '3-1'])(
  'marks %j as text',
  async (text) => {
    expect(await writeCell(textColumn, text)).toBe(`'${text}`);
  },
);

it.each(['HT-001', '7-Eleven', 'a=b'])('leaves %j unchanged', async (text) => {
  expect(await writeCell(textColumn, text)).toBe(text);
});

it.each([
  [10_000_000_000, '100000000.00'],
  [-5, '-0.05'],
])('writes %i cents as the number %s', async (cents, expectedCell) => {
  expect(await writeCell(moneyColumn, cents)).toBe(expectedCell);
});

it('reads at most two batches ahead of the consumer', async () => {
  let batchCount = 0;
  function* generateBatches() {
    while (batchCount < 100) {
      batchCount += 1;
      yield ['x'.repeat(100_000)];
    }
  }

  const chunks = createCsvStream([textColumn], generateBatches(), 'en').iterator();

  while (batchCount === 0) await chunks.next();
  await setImmediate();

  expect(batchCount).toBeLessThanOrEqual(3);
});
