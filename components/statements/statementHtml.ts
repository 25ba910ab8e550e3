import escapeHtml from 'escape-html';
import i18next, { t } from 'i18next';
import { getBalanceChangeCents } from '@domain/statements';
import { colors, sectionColors } from '@/constants/theme';
import type { Statement } from '@/services/api/statements';
import { getToday } from '@/utils/companyTime';
import { formatMoney } from '@/utils/format';
import { getLineLabel, listStatementFigures } from './statementText';

const STYLE = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 10pt sans-serif; color: ${colors.text}; }
  h1 { margin: 0; font-size: 16pt; }
  h2 { margin: 4pt 0 12pt; font-size: 13pt; color: ${sectionColors.bills}; }
  p { margin: 2pt 0; }
  table { width: 100%; margin: 12pt 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; text-align: left; border-bottom: 1px solid ${colors.border}; }
  th { border-bottom-color: ${colors.text}; white-space: nowrap; }
  td { overflow-wrap: anywhere; }
  .short, .amount { white-space: nowrap; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }`;

/** Every text in the document goes through this function, which escapes it. */
function renderElement(tagName: string, text: string, className = ''): string {
  return `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`;
}

function renderTable(headerCells: string[], rows: string[][]): string {
  const bodyRows = rows.map((cells) => `<tr>${cells.join('')}</tr>`);
  return `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

function renderFigures(statement: Statement): string {
  const figures = [
    ...listStatementFigures(statement),
    { label: t('statements.closingBalance'), cents: statement.closingBalanceCents },
  ];
  return renderTable(
    figures.map(({ label }) => renderElement('th', label, 'amount')),
    [figures.map(({ cents }) => renderElement('td', formatMoney(cents), 'amount'))],
  );
}

function renderLines({ kind, lines }: Statement): string {
  if (lines.length === 0) return renderElement('p', t('statements.emptyTitle'));
  const headers = [
    t('statements.date'),
    t('statements.entry'),
    t('contracts.number'),
    t('stores.store'),
    t('statements.period'),
    t('bills.reference'),
  ];
  return renderTable(
    [
      ...headers.map((header) => renderElement('th', header)),
      renderElement('th', t('bills.amount'), 'amount'),
    ],
    lines.map((line) => [
      renderElement('td', line.date, 'short'),
      renderElement('td', getLineLabel(kind, line), 'short'),
      renderElement('td', line.contractNumber),
      renderElement('td', line.storeName ?? ''),
      renderElement('td', line.periodMonth, 'short'),
      renderElement('td', line.reference),
      renderElement('td', formatMoney(getBalanceChangeCents(line)), 'amount'),
    ]),
  );
}

export function renderStatementHtml(statement: Statement, companyName: string): string {
  const { month, counterpartyName, closingBalanceCents } = statement;
  return `<!DOCTYPE html>
    <html lang="${i18next.language === 'zh' ? 'zh-CN' : 'en'}">
    <head><meta charset="utf-8"><style>${STYLE}</style></head>
    <body>
      ${renderElement('h1', companyName)}
      ${renderElement('h2', t('statements.monthTitle', { month }))}
      ${renderElement('p', t('statements.addressee', { counterpartyName }))}
      ${renderElement('p', t('statements.issuedOn', { date: getToday() }))}
      ${renderFigures(statement)}
      ${renderLines(statement)}
      ${renderElement('h3', t('statements.closingLine', { closingBalanceCents }), 'amount')}
    </body>
    </html>`;
}
