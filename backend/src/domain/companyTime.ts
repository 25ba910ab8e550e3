// Constructing an Intl.DateTimeFormat costs far more than calling it.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the `YYYY-MM-DD` date and the `HH:mm` time of `instant` in `timeZone`. */
export function getZonedDateTime(instant: Date, timeZone: string): { date: string; time: string } {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  // format() is the part of Intl.DateTimeFormat that Hermes implements on both phone platforms.
  const [day, month, year, hour, minute] = formatter.format(instant).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}
