import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../api/use-api-query";
import { getErrorText } from "../i18n/error-text";
import { useSession } from "../state/use-session";

export function JobUnavailable({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { company, selectCompany } = useSession();
  const { data: owner } = useApiQuery(
    jobRoutes.getJobCompany,
    { params: { id: jobId } },
    { isCached: false },
  );

  function switchCompany(companyId: string): void {
    selectCompany(companyId, `/jobs/${jobId}`).catch((error: Error) =>
      toast.show({ tone: "danger", message: getErrorText(t, error) }),
    );
  }

  if (owner && owner.companyId !== company?.id) {
    return (
      <EmptyState
        icon="repeat"
        title={t("jobs.unavailable.title")}
        message={t("jobs.unavailable.otherCompany", { company: owner.companyName })}
        action={{
          label: t("jobs.unavailable.switchCompany", { company: owner.companyName }),
          onPress: () => switchCompany(owner.companyId),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="slash"
      tone="neutral"
      title={t("jobs.unavailable.title")}
      message={t("jobs.unavailable.message")}
      action={{
        variant: "secondary",
        label: t("common.states.goToDashboard"),
        onPress: () => router.navigate("/dashboard"),
      }}
    />
  );
}
