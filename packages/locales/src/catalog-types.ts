type ArabicPluralForm = "zero" | "one" | "two" | "few" | "many" | "other";

type ArabicKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${ArabicPluralForm}` : Key;

/** The keys of an English catalog, with all six plural forms for each English plural. */
export type ArabicCatalog<English> = {
  readonly [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicCatalog<English[Key]>;
};
