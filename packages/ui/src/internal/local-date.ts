/** Returns local noon of `calendarDate`; a daylight saving change never moves noon to another day. */
export function toLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

/** Returns the YYYY-MM-DD date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

export function clampCalendarDate(
  calendarDate: string,
  minimum?: string,
  maximum?: string,
): string {
  if (minimum && calendarDate < minimum) return minimum;
  if (maximum && calendarDate > maximum) return maximum;
  return calendarDate;
}
