const CALENDAR_DATE_PATTERN = /^(19|2\d)\d{2}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Constructing an Intl.DateTimeFormat costs far more than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** True for an existing YYYY-MM-DD date from 1900 to 2999. */
export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text) || Number.isNaN(Date.parse(text))) return false;
  return addDays(text, 0) === text;
}

export function addDays(calendarDate: string, dayCount: number): string {
  const timestamp = Date.parse(calendarDate) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** The YYYY-MM-DD date that `instant` falls on in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

export function getToday(timeZone: string): string {
  return getCalendarDate(new Date(), timeZone);
}

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}
