// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames, so the currency and time zone
// pickers read tables that this script generates from Node's CLDR data and the system's tzdata.
import { readFile, writeFile } from "node:fs/promises";

import { type Locale, localeSchema } from "@ridgeboard/domain/accounts/preferences";

const ZONE_TABLE_PATH = "/usr/share/zoneinfo/zone.tab";
const OUTPUT_DIRECTORY = new URL("../packages/locales/src/generated/", import.meta.url);

const currencies = Intl.supportedValuesOf("currency").map((code) => ({
  code,
  name: mapLocales((locale) => new Intl.DisplayNames(locale, { type: "currency" }).of(code)),
}));

const zoneRows = (await readFile(ZONE_TABLE_PATH, "utf8")).matchAll(/^([A-Z]{2})\t\S+\t(\S+)/gm);
const timeZones = [...zoneRows].map(([, countryCode = "", id = ""]) => ({
  id,
  countryCode,
  cldrId: new Intl.DateTimeFormat("en", { timeZone: id }).resolvedOptions().timeZone,
  // Intl has no English name for a zone's city. The Arabic short name holds the city or country.
  name: { en: getCityName(id), ar: getZoneName(id, "ar", "shortGeneric") },
  region: mapLocales((locale) => {
    const country = new Intl.DisplayNames(locale, { type: "region" }).of(countryCode);
    return `${country} · ${locale === "en" ? getZoneName(id, locale, "longGeneric") : getCityName(id)}`;
  }),
}));

await writeTable("currencies.json", currencies);
await writeTable("time-zones.json", timeZones);

function mapLocales(getText: (locale: Locale) => string | undefined): object {
  return Object.fromEntries(localeSchema.options.map((locale) => [locale, getText(locale)]));
}

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

function getZoneName(
  timeZone: string,
  locale: Locale,
  timeZoneName: "shortGeneric" | "longGeneric",
): string | undefined {
  const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName }).formatToParts();
  return parts.find((part) => part.type === "timeZoneName")?.value;
}

function writeTable(fileName: string, rows: readonly object[]): Promise<void> {
  const lines = rows.map((row) => JSON.stringify(row));
  return writeFile(new URL(fileName, OUTPUT_DIRECTORY), `[\n${lines.join(",\n")}\n]\n`);
}
