import { z } from "zod";

import { createOptionalTextField } from "./request-fields";

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_SEARCH_LENGTH = 200;

export const pageQuery = z.object({
  page: z.coerce.number<number>().int().min(1).max(1_000_000_000).default(1),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const searchPageQuery = pageQuery.extend({
  q: createOptionalTextField(MAX_SEARCH_LENGTH).default(""),
});

/** For a short list that clients usually need whole. */
export const optionalLimitQuery = searchPageQuery.extend({
  limit: pageQuery.shape.limit.unwrap().optional().describe("Defaults to every item"),
});

export type PageQuery = z.output<typeof pageQuery>;
export type OptionalLimitQuery = z.output<typeof optionalLimitQuery>;

export interface Page<Item> {
  items: Item[];
  page: number;
  limit: number;
  hasMore: boolean;
}

type PageSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  page: z.ZodNumber;
  limit: z.ZodNumber;
  hasMore: z.ZodBoolean;
}>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item): PageSchema<Item> {
  return z.object({
    items: z.array(itemSchema),
    page: z.number(),
    limit: z.number(),
    hasMore: z.boolean(),
  });
}

export function getPageOffset({ page, limit }: PageQuery): number {
  return (page - 1) * limit;
}

/** `rows` starts at the page's offset; any row past `limit` sets `hasMore`. */
export function buildPage<Item>(rows: readonly Item[], { page, limit }: PageQuery): Page<Item> {
  return { items: rows.slice(0, limit), page, limit, hasMore: rows.length > limit };
}

/** Cuts one page out of a complete list. Without `limit`, the first page holds every item. */
export function paginateItems<Item>(
  items: readonly Item[],
  { page, limit = Math.max(items.length, DEFAULT_PAGE_SIZE) }: Omit<OptionalLimitQuery, "q">,
): Page<Item> {
  return buildPage(items.slice(getPageOffset({ page, limit })), { page, limit });
}
