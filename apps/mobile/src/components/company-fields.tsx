import {
  findTimeZone,
  listCurrencyOptions,
  listTimeZoneOptions,
  type RegionOption,
} from "@ridgeboard/locales/region-names";
import countryToCurrency from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";
import type { ReactElement } from "react";
import { type FieldPath, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSelectField } from "../forms/form-fields";
import type { Form } from "../forms/use-schema-form";
import { usePreferences } from "../state/use-preferences";

const CURRENCY_BY_COUNTRY: Readonly<Record<string, string>> = countryToCurrency;

interface RegionValues {
  currency: string;
  timeZone: string;
}

interface CompanyFieldsProps<Values extends RegionValues> {
  readonly form: Form<Values>;
}

/** The searchable pickers for a form's `currency` and `timeZone`. */
export function CompanyFields<Values extends RegionValues>({
  form,
}: CompanyFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const currencyName = "currency" as FieldPath<Values>;
  const timeZoneName = "timeZone" as FieldPath<Values>;
  const currency = useWatch({ control: form.control, name: currencyName });
  const timeZone = useWatch({ control: form.control, name: timeZoneName });

  return (
    <>
      <FormSelectField
        form={form}
        name={currencyName}
        label={t("people.companies.currency")}
        hint={t("people.companies.currencyHint")}
        options={moveOptionToTop(listCurrencyOptions(locale), currency)}
      />
      <FormSelectField
        form={form}
        name={timeZoneName}
        label={t("people.companies.timeZone")}
        hint={t("people.companies.timeZoneHint")}
        options={moveOptionToTop(listTimeZoneOptions(locale), timeZone)}
      />
    </>
  );
}

/**
 * The default values of CompanyFields; "" where the device suggests none. The time zone decides the
 * currency, because a device set to English (US) reports USD in every country.
 */
export function suggestCompanyFields(): RegionValues {
  const timeZone = findTimeZone(getCalendars()[0]?.timeZone ?? "");
  const { currencyCode, regionCode } = getLocales()[0] ?? {};
  const currency = CURRENCY_BY_COUNTRY[timeZone?.countryCode || regionCode || ""] ?? currencyCode;
  return { currency: currency ?? "", timeZone: timeZone?.id ?? "" };
}

/** An API client may have stored a value that `options` lacks. */
function moveOptionToTop(options: readonly RegionOption[], value: string): readonly RegionOption[] {
  if (value === "") return options;
  const selectedOption = options.find((option) => option.value === value) ?? {
    value,
    label: value,
  };
  return [selectedOption, ...options.filter((option) => option !== selectedOption)];
}
