interface ErrorDefinition {
  readonly status: number;
  /** For API clients and logs. The app shows the translation of the code instead. */
  readonly message: string;
}

export type ErrorDefinitions = Readonly<Record<string, ErrorDefinition>>;

/** Values that a translated message interpolates, such as `max` or `available`. */
export type ErrorValues = Readonly<Record<string, string | number>>;
