import type { Locale } from "@ridgeboard/domain/accounts/preferences";

import currencies from "./generated/currencies.json";
import geographicTimeZones from "./generated/time-zones.json";

export interface RegionOption {
  readonly value: string;
  readonly label: string;
  readonly description?: string;
}

const UTC = {
  id: "UTC",
  cldrId: "Etc/UTC",
  countryCode: "",
  name: { en: "UTC", ar: "التوقيت العالمي المنسق" },
  region: { en: "Coordinated Universal Time", ar: "UTC" },
};

const TIME_ZONES = [...geographicTimeZones, UTC];

export function listCurrencyOptions(locale: Locale): RegionOption[] {
  const options = currencies.map(({ code, name }) => ({
    value: code,
    label: name[locale],
    description: code,
  }));
  return sortByLabel(options, locale);
}

export function listTimeZoneOptions(locale: Locale): RegionOption[] {
  const options = TIME_ZONES.map(({ id, name, region }) => ({
    value: id,
    label: name[locale],
    description: region[locale],
  }));
  return sortByLabel(options, locale);
}

export function isKnownCurrency(currency: string): boolean {
  return currencies.some(({ code }) => code === currency);
}

export function getCurrencyName(currency: string, locale: Locale): string {
  return currencies.find(({ code }) => code === currency)?.name[locale] ?? currency;
}

export function getTimeZoneName(timeZone: string, locale: Locale): string {
  return findTimeZone(timeZone)?.name[locale] ?? timeZone;
}

/** Also finds a zone by the outdated name that devices report, such as Asia/Calcutta. */
export function findTimeZone(timeZone: string): (typeof TIME_ZONES)[number] | undefined {
  return TIME_ZONES.find(({ id, cldrId }) => id === timeZone || cldrId === timeZone);
}

function sortByLabel(options: RegionOption[], locale: Locale): RegionOption[] {
  const collator = new Intl.Collator(locale);
  return options.sort((first, second) => collator.compare(first.label, second.label));
}
