import { IMPORT_ROUTE_BY_KIND } from "@ridgeboard/domain/imports/import-routes";
import type { ImportKind } from "@ridgeboard/domain/imports/import-rules";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Screen } from "@ridgeboard/ui/components/screen";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { PermissionGate } from "../../components/permission-gate";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { ColumnMappingCard } from "./components/column-mapping-card";
import { FileIntro } from "./components/file-intro";
import { FileQuestions } from "./components/file-questions";
import { ImportFooter } from "./components/import-footer";
import { ImportPreview } from "./components/import-preview";
import { RowQuestions } from "./components/row-questions";
import { hasRowErrors } from "./import-questions";
import { useImportController } from "./use-import-controller";

const LIST_PATHS = { materials: "/inventory", equipment: "/equipment" } as const;

interface ImportScreenProps {
  readonly kind: ImportKind;
  /** The warehouse that the list was filtered by. */
  readonly warehouseId?: string;
}

export function ImportScreen(props: ImportScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t(`imports.${props.kind}.title`)} />
      <PermissionGate route={IMPORT_ROUTE_BY_KIND[props.kind]}>
        <ImportSteps {...props} />
      </PermissionGate>
    </>
  );
}

function ImportSteps({ kind, warehouseId }: ImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const { options: warehouses } = useWarehouseOptions();
  const defaultWarehouse = warehouses.find(
    ({ value }) => value === warehouseId || warehouses.length === 1,
  );
  const controller = useImportController(kind, defaultWarehouse?.value);
  const { file, report, status } = controller;

  if (!file) return <FileIntro controller={controller} />;
  if (report?.isApplied) {
    const { createdCount, updatedCount, unchangedCount } = report;
    return (
      <Screen>
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t("imports.doneTitle")}
          message={t("imports.doneMessage", { createdCount, updatedCount, unchangedCount })}
          action={{
            label: t(`imports.${kind}.openList`),
            onPress: () => router.dismissTo(LIST_PATHS[kind]),
          }}
        />
      </Screen>
    );
  }

  const preview = report && (
    <ImportPreview
      report={report}
      isOutdated={status === "previewing" || status === "previewFailed"}
    />
  );
  return (
    <Screen footer={<ImportFooter controller={controller} />}>
      <ListRow
        title={file.name}
        leading={<IconTile icon="file-text" />}
        actions={
          <WriteButton
            variant="ghost"
            size="compact"
            label={t("imports.file.replace")}
            isDisabled={status === "applying"}
            onPress={controller.chooseFile}
          />
        }
      />
      {report && (
        <>
          <FileQuestions controller={controller} report={report} />
          <ColumnMappingCard controller={controller} report={report} />
          {hasRowErrors(report) && preview}
          <RowQuestions controller={controller} report={report} />
          {!hasRowErrors(report) && preview}
        </>
      )}
    </Screen>
  );
}
