import { utils, write } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { readWorkbookFile } from '../../src/modules/import/workbookFile.ts';
import {
  CONTRACT_ROW,
  CONTRACT_VALUES,
  createSheet,
  parseFile,
  parseWorkbook,
  saveEditedWorkbook,
  writeTemporaryFile,
} from './workbooks.ts';

/** Saves a header, one contract, and `rowCount` more rows that each have the cell `cellXml`. */
function saveWithExtraRows(rowCount, cellXml) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `<row r="${index + 3}">${cellXml}</row>`,
  );
  return saveEditedWorkbook(
    createSheet([CONTRACT_ROW]),
    '/xl/worksheets/sheet1.xml',
    '</sheetData>',
    `${rows.join('')}</sheetData>`,
  );
}

it.each(['csv', 'xls', 'xlsb', 'ods', 'html'])(
  'says to save a .%s file as .xlsx',
  async (bookType) => {
    const workbook = utils.book_new(utils.json_to_sheet([CONTRACT_ROW]));
    const file = await writeTemporaryFile(write(workbook, { type: 'buffer', bookType }), bookType);

    await expect(readWorkbookFile(file)).rejects.toThrow('save it as .xlsx');
  },
);

it('refuses a CSV file that was renamed to .xlsx', async () => {
  const file = await writeTemporaryFile('Client\nLakeside Foods\n');

  await expect(readWorkbookFile(file)).rejects.toThrow('save it as .xlsx');
});

it('refuses a truncated workbook', async () => {
  const content = await createSheet([CONTRACT_ROW]).workbook.xlsx.writeBuffer();
  const file = await writeTemporaryFile(content.subarray(0, 3_000));

  await expect(readWorkbookFile(file)).rejects.toThrow('is not a readable .xlsx workbook');
});

it('names a file that does not exist', async () => {
  await expect(readWorkbookFile('missing.xlsx')).rejects.toThrow('Cannot read missing.xlsx');
});

it('refuses a file over 20 MB', async () => {
  const file = await writeTemporaryFile(Buffer.alloc(20 * 1024 * 1024 + 1));

  await expect(readWorkbookFile(file)).rejects.toThrow('is larger than 20 MB');
});

it('accepts 100,000 rows', async () => {
  const file = await saveWithExtraRows(99_999, '<c><v>1</v></c>');

  expect((await parseFile(file)).values).toHaveLength(100_000);
});

it('refuses 100,001 rows', async () => {
  const file = await saveWithExtraRows(100_000, '<c><v>1</v></c>');

  await expect(readWorkbookFile(file)).rejects.toThrow('has more than 100,000 rows');
});

it('does not count rows that have only formatting', async () => {
  const file = await saveWithExtraRows(100_000, '<c s="0"/>');

  expect((await parseFile(file)).values).toEqual([CONTRACT_VALUES]);
});

it('names the expected header if no sheet has it', async () => {
  const sheet = createSheet([{ Customer: 'Lakeside Foods' }]);

  await expect(parseWorkbook(sheet)).rejects.toThrow('a header with "Client" or "客户名称"');
});
