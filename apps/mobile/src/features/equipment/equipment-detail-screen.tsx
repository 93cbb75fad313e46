import { getAllowedActions } from "@ridgeboard/domain/equipment/equipment-rules";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Tabs } from "@ridgeboard/ui/components/tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import { ActionsMenu } from "../../components/actions-menu";
import { QueryPlaceholder } from "../../components/query-state";
import { RecordPage } from "../../components/record-page";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { useViewer } from "../../state/use-session";
import { PrintLabelButton } from "../labels";
import {
  ArchiveDialog,
  ExtendDialog,
  FinishMaintenanceDialog,
  StartMaintenanceDialog,
  WithdrawDialog,
} from "./components/equipment-dialogs";
import { EquipmentOverview } from "./components/equipment-overview";
import { MaintenanceCard } from "./components/maintenance-card";
import { UsageCard } from "./components/usage-card";
import { useMaintenanceColumns, useUsageColumns } from "./components/use-history-columns";
import { buildFooterActions, buildMenuActions } from "./equipment-actions";
import { useEquipmentDetailController } from "./use-equipment-detail-controller";

export function EquipmentDetailScreen({
  equipmentId,
}: {
  readonly equipmentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { getWriteProps } = useWriteGuard();
  const controller = useEquipmentDetailController(equipmentId);
  const { query, usages, maintenanceEntries, tabs, tab, setTab, dialog, setDialog } = controller;
  const usageColumns = useUsageColumns(controller.getApprovableRequest);
  const maintenanceColumns = useMaintenanceColumns();
  const equipment = query.data;

  if (!equipment) {
    return (
      <>
        <ScreenHeader title={t("equipment.detailTitle")} />
        <Screen>
          <QueryPlaceholder query={query} />
        </Screen>
      </>
    );
  }

  const actionOptions = {
    equipment,
    allowed: getAllowedActions(viewer, equipment),
    openDialog: setDialog,
  };
  const menuActions = buildMenuActions(t, actionOptions).map((action) => ({
    ...action,
    ...getWriteProps(action.onPress),
  }));
  const footerButtons = buildFooterActions(t, actionOptions).map(
    ({ label, icon, isPrimary, onPress }) => (
      <WriteButton
        key={label}
        variant={isPrimary ? "primary" : "secondary"}
        icon={icon}
        label={label}
        onPress={onPress}
      />
    ),
  );
  const pageProps = {
    header: (
      <>
        <EquipmentOverview equipment={equipment} />
        <Tabs
          label={t("equipment.history.title")}
          options={tabs.map((value) => ({ value, label: t(`equipment.history.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </>
    ),
    empty: (
      <EmptyState
        icon="clock"
        tone="neutral"
        title={t(`equipment.history.${tab}.emptyTitle`)}
        message={t(`equipment.history.${tab}.emptyMessage`)}
      />
    ),
    footer: footerButtons.length > 0 && footerButtons,
  };
  const dialogProps = { equipment, onClose: () => setDialog(null) };

  return (
    <>
      <ScreenHeader
        title={t("equipment.detailTitle")}
        actions={
          <>
            <PrintLabelButton type="equipment" id={equipment.id} />
            <ActionsMenu actions={menuActions} />
          </>
        }
      />
      {tab === "usage" ? (
        <RecordPage
          {...pageProps}
          history={usages}
          columns={usageColumns}
          renderCard={(usage) => (
            <UsageCard usage={usage} request={controller.getApprovableRequest(usage)} />
          )}
        />
      ) : (
        <RecordPage
          {...pageProps}
          history={maintenanceEntries}
          columns={maintenanceColumns}
          renderCard={(entry) => <MaintenanceCard entry={entry} />}
        />
      )}
      {dialog?.kind === "startMaintenance" && <StartMaintenanceDialog {...dialogProps} />}
      {dialog?.kind === "finishMaintenance" && <FinishMaintenanceDialog {...dialogProps} />}
      {dialog?.kind === "extend" && <ExtendDialog {...dialogProps} usageId={dialog.usageId} />}
      {dialog?.kind === "withdraw" && <WithdrawDialog {...dialogProps} usageId={dialog.usageId} />}
      {dialog?.kind === "archive" && <ArchiveDialog {...dialogProps} />}
    </>
  );
}
