import Big from "big.js";

export const PRICE_DECIMAL_PLACES = 2;
export const QUANTITY_DECIMAL_PLACES = 3;
export const MAX_PRICE = "999999999.99";
export const MAX_QUANTITY = "999999999.999";

const DECIMAL_PATTERN = /^-?\d{1,30}(\.\d{1,30})?$/;

export function isDecimal(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

/** Trailing zeros do not count: "1.500" has one decimal place. */
export function countDecimalPlaces(value: string): number {
  return normalizeQuantity(value).split(".")[1]?.length ?? 0;
}

/** The shortest exact form: "060.500" becomes "60.5". */
export function normalizeQuantity(value: string): string {
  return new Big(value).toFixed();
}

/** Rounds half away from zero to two decimal places, as PostgreSQL's `round(numeric, 2)` does. */
export function roundMoney(value: string): string {
  return new Big(value).round(PRICE_DECIMAL_PLACES, Big.roundHalfUp).toFixed(PRICE_DECIMAL_PLACES);
}

export function addDecimals(first: string, second: string): string {
  return new Big(first).plus(second).toFixed();
}

export function subtractDecimals(minuend: string, subtrahend: string): string {
  return new Big(minuend).minus(subtrahend).toFixed();
}

export function multiplyDecimals(first: string, second: string): string {
  return new Big(first).times(second).toFixed();
}

export function negateDecimal(value: string): string {
  return subtractDecimals("0", value);
}

export function sumDecimals(values: readonly string[]): string {
  return values.reduce(addDecimals, "0");
}

/** Negative when `first` is smaller, zero when both are equal, positive otherwise. */
export function compareDecimals(first: string, second: string): number {
  return new Big(first).cmp(second);
}

export function getSmallerDecimal(first: string, second: string): string {
  return compareDecimals(first, second) <= 0 ? first : second;
}

export function isZero(value: string): boolean {
  return compareDecimals(value, "0") === 0;
}

export function isPositive(value: string): boolean {
  return compareDecimals(value, "0") > 0;
}
