import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import {
  IMPORT_FIELDS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from "@ridgeboard/domain/imports/import-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Card } from "@ridgeboard/ui/components/card";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFileDownload } from "../../../api/use-file-download";
import { ErrorBanner } from "../../../components/error-banner";
import { WriteButton } from "../../../components/write-button";
import { usePreferences } from "../../../state/use-preferences";
import type { ImportController } from "../use-import-controller";

export function FileIntro({ controller }: { readonly controller: ImportController }): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const download = useFileDownload();
  const { kind } = controller;

  function downloadTemplate(): void {
    const input = { params: { kind }, query: { locale } };
    const fileName = `${t(`imports.${kind}.templateName`)}.xlsx`;
    void download.downloadFile(importRoutes.getImportTemplate, input, fileName);
  }

  return (
    <Screen
      footer={
        <>
          <WriteButton
            variant="secondary"
            icon="download"
            label={t("imports.file.template")}
            isBusy={download.isBusy}
            onPress={downloadTemplate}
          />
          <WriteButton
            icon="upload"
            label={t("imports.file.choose")}
            onPress={controller.chooseFile}
          />
        </>
      }
    >
      <ErrorBanner error={controller.error} />
      <EmptyState
        icon="upload"
        title={t(`imports.${kind}.introTitle`)}
        message={t(`imports.${kind}.introMessage`)}
      />
      <Card>
        <Text variant="rowTitle">{t("imports.file.columnsTitle")}</Text>
        <View className="flex-row flex-wrap gap-2">
          {IMPORT_FIELDS[kind].map((field) => (
            <Badge key={field} label={t(`imports.fields.${field}`)} />
          ))}
        </View>
        <Text variant="caption" tone="muted">
          {t("imports.file.limits", { megabytes: MAX_IMPORT_MEGABYTES, rows: MAX_IMPORT_ROWS })}
        </Text>
      </Card>
    </Screen>
  );
}
