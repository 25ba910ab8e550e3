import { readFile, stat } from 'node:fs/promises';
import { CFB, read, type WorkBook } from '@e965/xlsx';
import { OperatorError } from '../../operatorError.ts';

const MAX_FILE_MEGABYTES = 20;
const MAX_ROW_COUNT = 100_000;
const HEADER_ROW_COUNT = 1;

const WORKSHEET_PATH = /\/xl\/worksheets\/[^/]+\.xml$/;
/** Matches from a row's first value to its end, so a row with only formatting does not match. */
const FILLED_ROW_XML = /<\/(?:\w+:)?(?:v|is)>.*?<\/(?:\w+:)?row>/gs;

/** The part of SheetJS's container type that is used here; the package declares none. */
interface Archive {
  FullPaths: string[];
  FileIndex: { content: Uint8Array }[];
}

function createFileTypeError(filePath: string, cause?: unknown): OperatorError {
  return new OperatorError(
    `${filePath} is not a readable .xlsx workbook. ` +
      'Open it in Excel or WPS and save it as .xlsx, without a password.',
    { cause },
  );
}

async function readLimitedFile(filePath: string): Promise<Buffer> {
  function throwReadError(error: Error): never {
    throw new OperatorError(`Cannot read ${filePath} (${error.message}).`);
  }
  const { size } = await stat(filePath).catch(throwReadError);
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new OperatorError(
      `${filePath} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller workbooks.`,
    );
  }
  return readFile(filePath).catch(throwReadError);
}

/** Counts rows in the raw XML, which takes a tenth of the time that parsing their cells does. */
function countFilledRows(content: Buffer): number {
  const archive: Archive = CFB.read(content, { type: 'buffer' });
  const worksheets = archive.FileIndex.filter((_entry, index) =>
    WORKSHEET_PATH.test(archive.FullPaths[index] ?? ''),
  );
  if (worksheets.length === 0) throw new Error('The archive contains no xl/worksheets/*.xml');

  let rowCount = 0;
  for (const worksheet of worksheets) {
    const xml = Buffer.from(worksheet.content).toString('latin1');
    rowCount += xml.match(FILLED_ROW_XML)?.length ?? 0;
  }
  return rowCount;
}

/** Parses the .xlsx file at `filePath`. Another file type, or a file over a limit, is refused. */
export async function readWorkbookFile(filePath: string): Promise<WorkBook> {
  const content = await readLimitedFile(filePath);
  try {
    if (countFilledRows(content) > MAX_ROW_COUNT + HEADER_ROW_COUNT) {
      throw new OperatorError(
        `${filePath} has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows. ` +
          'Split it into smaller workbooks.',
      );
    }
    // `sheetStubs` keeps a formula that was saved without its result.
    return read(content, {
      dense: true,
      sheetStubs: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
    });
  } catch (error) {
    throw error instanceof OperatorError ? error : createFileTypeError(filePath, error);
  }
}
