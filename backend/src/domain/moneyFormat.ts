/** Formats `cents` as a plain decimal such as `10000.00`, the form used in CSV and in inputs. */
export function formatDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

// Constructing an Intl.NumberFormat costs far more than calling it.
const formattersByCurrency = new Map<string, Intl.NumberFormat>();

/**
 * Formats `cents` for display, such as `¥10,000.00`. English and Chinese group digits alike; the
 * locale is zh-CN because English locales write CNY as `CN¥`.
 */
export function formatCurrency(cents: number, currency: string): string {
  let formatter = formattersByCurrency.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat('zh-CN', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    formattersByCurrency.set(currency, formatter);
  }
  return formatter.format(Number(formatDecimal(cents)));
}
