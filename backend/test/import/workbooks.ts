// ExcelJS writes the tests' workbooks, so that the reader is not tested against its own writer.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CFB } from '@e965/xlsx';
import ExcelJS from 'exceljs';
import { onTestFinished } from 'vitest';
import { Diagnostics } from '../../src/modules/import/diagnostics.ts';
import { parseRows } from '../../src/modules/import/rows.ts';
import { listFilledSheets } from '../../src/modules/import/sheets.ts';
import { readWorkbookFile } from '../../src/modules/import/workbookFile.ts';

export const CONTRACT_ROW = {
  Client: 'Lakeside Foods',
  'Contract number': 'HT-001',
  'Start date': '2026-01-05',
  'End date': '2027-01-04',
  Cycle: 'monthly',
  'Client fee': 10_000,
  Payable: 6_000,
  'Share %': 25,
};

/** What `CONTRACT_ROW` is read as. */
export const CONTRACT_VALUES = {
  client: 'Lakeside Foods',
  number: 'HT-001',
  startDate: '2026-01-05',
  endDate: '2027-01-04',
  cycle: 'monthly',
  clientFee: 1_000_000,
  payable: 600_000,
  sharePct: 25,
};

/** Each row maps headers to cell values. `{ value, numFmt }` gives a cell a number format. */
export function addSheet(workbook, name, rows) {
  const sheet = workbook.addWorksheet(name);
  const headers = [...new Set(rows.flatMap(Object.keys))];
  sheet.addRow(headers);
  for (const row of rows) {
    const sheetRow = sheet.addRow([]);
    for (const [header, content] of Object.entries(row)) {
      const cell = sheetRow.getCell(headers.indexOf(header) + 1);
      Object.assign(cell, content?.numFmt ? content : { value: content });
    }
  }
  return sheet;
}

/** Returns the only sheet of a new workbook, with its header in row 1. */
export function createSheet(rows) {
  return addSheet(new ExcelJS.Workbook(), 'Contracts', rows);
}

export async function writeTemporaryFile(content, extension = 'xlsx') {
  const filePath = path.join(tmpdir(), `pactbook-${randomUUID()}.${extension}`);
  await writeFile(filePath, content);
  onTestFinished(() => rm(filePath));
  return filePath;
}

export async function saveWorkbook(sheet) {
  return writeTemporaryFile(await sheet.workbook.xlsx.writeBuffer());
}

/** Saves the workbook with one change to its XML, for notations that ExcelJS does not write. */
export async function saveEditedWorkbook(sheet, entryPath, oldXml, newXml) {
  const archive = CFB.read(await sheet.workbook.xlsx.writeBuffer(), { type: 'buffer' });
  const xml = CFB.find(archive, entryPath).content.toString();
  if (!xml.includes(oldXml)) throw new Error(`${entryPath} does not contain ${oldXml}`);
  CFB.utils.cfb_add(archive, entryPath, Buffer.from(xml.replace(oldXml, newXml)));
  return writeTemporaryFile(CFB.write(archive, { type: 'buffer', fileType: 'zip' }));
}

/** Reads a workbook's cells without a database. */
export async function parseFile(filePath) {
  const diagnostics = new Diagnostics();
  const rows = parseRows(listFilledSheets(await readWorkbookFile(filePath)), 'CNY', diagnostics);
  return { values: rows.map(({ values }) => values), ...diagnostics };
}

export async function parseWorkbook(sheet) {
  return parseFile(await saveWorkbook(sheet));
}
