import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import { isKnownCurrency } from "@ridgeboard/locales/region-names";

export function assertCurrencySupported(currency: string): void {
  if (!isKnownCurrency(currency)) throw createFieldError("currency", "invalid_currency");
}
