import { getToday } from "@ridgeboard/domain/dates/calendar-date";

/** Names that the time zone database gained after Android 10, and older ones with the same clock. */
const OLDER_NAMES: Readonly<Record<string, string>> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Nuuk": "America/Godthab",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

/** Hermes takes its zones from the operating system, and throws on a name that the phone lacks. */
export function getSupportedTimeZone(timeZone: string): string {
  try {
    getToday(timeZone);
    return timeZone;
  } catch {
    return OLDER_NAMES[timeZone] ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}
