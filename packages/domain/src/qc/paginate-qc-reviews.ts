import { type OptionalLimitQuery, type Page, paginateItems } from "../api/pagination";
import { matchesSearch } from "../text/search";
import type { QcReview } from "./qc-schemas";

export function paginateQcReviews(
  reviews: readonly QcReview[],
  query: OptionalLimitQuery,
): Page<QcReview> {
  const matchingReviews = reviews.filter(({ notes, reviewerName }) =>
    matchesSearch(`${notes} ${reviewerName}`, query.q),
  );
  return paginateItems(matchingReviews, query);
}
