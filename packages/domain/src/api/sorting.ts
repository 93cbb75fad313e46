import { z } from "zod";

export type SortOrder = "asc" | "desc";

export interface SortFields<Key extends string> {
  readonly sort: z.ZodDefault<z.ZodType<Key, Key>>;
  readonly order: z.ZodDefault<z.ZodType<SortOrder, SortOrder>>;
}

/** The `sort` and `order` query parameters of a list. */
export function createSortFields<const Key extends string>(
  keys: readonly Key[],
  defaultKey: NoInfer<Key>,
  defaultOrder: SortOrder,
): SortFields<Key> {
  const keyField: z.ZodType<Key, Key> = z.literal(keys);
  return {
    sort: keyField.default(defaultKey as z.util.NoUndefined<Key>),
    order: z.enum(["asc", "desc"]).default(defaultOrder),
  };
}
