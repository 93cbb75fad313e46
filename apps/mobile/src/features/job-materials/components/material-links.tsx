import { Button } from "@ridgeboard/ui/components/button";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WriteButton } from "../../../components/write-button";

interface MaterialLinksProps {
  readonly jobId: string;
  readonly canPlan: boolean;
}

/** Opens the job's material plan and its movement log. */
export function MaterialLinks({ jobId, canPlan }: MaterialLinksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {canPlan && (
        <WriteButton
          variant="ghost"
          size="compact"
          icon="clipboard"
          label={t("movements.plan.title")}
          onPress={() => router.navigate(`/jobs/${jobId}/plan`)}
        />
      )}
      <Button
        variant="ghost"
        size="compact"
        icon="clock"
        label={t("movements.log.title")}
        onPress={() => router.navigate(`/jobs/${jobId}/movements`)}
      />
    </>
  );
}
