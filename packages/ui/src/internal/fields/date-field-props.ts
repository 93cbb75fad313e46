import type { FieldTextProps } from "../../components/field";

/** Every date is a calendar date in YYYY-MM-DD form. */
export interface DateFieldProps extends FieldTextProps {
  /** An empty string means that no date is chosen. */
  readonly value: string;
  readonly onChange: (value: string) => void;
  /** Formats a date for display in the user's language. */
  readonly formatValue: (value: string) => string;
  /** Limits the picker. A browser still accepts a typed date outside the limits, so validate it. */
  readonly minimum?: string;
  readonly maximum?: string;
  readonly placeholder?: string;
  readonly isDisabled?: boolean;
  /** Adds Clear to the phone's picker, for an optional date. A browser's picker always has it. */
  readonly isClearable?: boolean;
}
