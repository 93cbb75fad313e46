import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorBanner } from "../../../components/error-banner";
import { WriteButton } from "../../../components/write-button";
import { hasRowErrors } from "../import-questions";
import type { ImportController } from "../use-import-controller";
import { ImportProgressBar } from "./import-progress-bar";

export function ImportFooter({
  controller,
}: {
  readonly controller: ImportController;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, status, report, sentRatio, writeProgress } = controller;
  const count = report?.errorCount === 0 ? report.createdCount + report.updatedCount : 0;

  return (
    <>
      {controller.error && (
        <View className="w-full">
          <ErrorBanner error={controller.error} onRetry={controller.retry} />
        </View>
      )}
      {(status === "previewing" || status === "applying") && (
        <ImportProgressBar sentRatio={sentRatio} writeProgress={writeProgress} />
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
