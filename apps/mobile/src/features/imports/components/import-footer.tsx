import { ProgressBar } from "@ridgeboard/ui/components/progress-bar";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorBanner } from "../../../components/error-banner";
import { WriteButton } from "../../../components/write-button";
import { useFormat } from "../../../i18n/use-format";
import { hasRowErrors } from "../import-questions";
import type { ImportController } from "../use-import-controller";

/** The rest of the bar stands for the server's work, which is one transaction. */
const UPLOAD_SHARE = 0.7;

export function ImportFooter({
  controller,
}: {
  readonly controller: ImportController;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { kind, status, report, sentRatio } = controller;
  const count = report?.errorCount === 0 ? report.createdCount + report.updatedCount : 0;
  const progressText =
    sentRatio < 1
      ? t("imports.progress.sending", { percent: formatPercent(sentRatio) })
      : t(status === "applying" ? "imports.progress.saving" : "imports.progress.checking");

  return (
    <>
      {controller.error && (
        <View className="w-full">
          <ErrorBanner error={controller.error} onRetry={controller.retry} />
        </View>
      )}
      {(status === "previewing" || status === "applying") && (
        <View className="w-full gap-1">
          <Text variant="caption" tone="muted">
            {progressText}
          </Text>
          <ProgressBar label={progressText} ratio={sentRatio * UPLOAD_SHARE} />
        </View>
      )}

      {report && hasRowErrors(report) ? (
        <WriteButton
          icon="upload"
          label={t("imports.file.chooseAgain")}
          onPress={controller.chooseFile}
        />
      ) : (
        <WriteButton
          label={count > 0 ? t(`imports.${kind}.submit`, { count }) : t("imports.submit")}
          isBusy={status === "applying"}
          isDisabled={count === 0 || status === "previewing" || status === "previewFailed"}
          onPress={controller.applyImport}
        />
      )}
    </>
  );
}
