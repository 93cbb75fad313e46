import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { returnToJob } from "../jobs";
import { JobReviewsPage } from "./components/job-reviews-page";
import { ReviewCard } from "./components/review-card";

export function QcHistoryScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();

  function renderReviews(reviews: readonly QcReview[]): ReactElement {
    if (reviews.length === 0) {
      return (
        <EmptyState
          icon="clipboard"
          tone="neutral"
          title={t("qc.history.emptyTitle")}
          message={t("qc.history.emptyMessage")}
          action={{ label: t("qc.openJob"), onPress: () => returnToJob(jobId) }}
        />
      );
    }
    return (
      <View className="gap-2">
        {reviews.map((review) => (
          <ReviewCard key={review.id} review={review} />
        ))}
      </View>
    );
  }

  return (
    <JobReviewsPage jobId={jobId} title={t("qc.history.title")}>
      {renderReviews}
    </JobReviewsPage>
  );
}
