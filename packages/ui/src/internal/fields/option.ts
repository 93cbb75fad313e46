export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

export interface OptionGroupProps<Value> {
  /** The name of the group for screen readers. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}
