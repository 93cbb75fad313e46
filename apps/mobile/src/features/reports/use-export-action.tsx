import { exportRoutes } from "@ridgeboard/domain/reports/export-routes";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import type { MenuAction } from "../../components/actions-menu";
import { useCanCall } from "../../state/use-session";
import { ExportDialog } from "./components/export-dialog";
import type { ExportDefaults } from "./use-export-controller";

interface ExportAction {
  /** An entry for a list's ActionsMenu. */
  readonly exportAction: MenuAction;
  /** Render it in the same screen. */
  readonly exportDialog: ReactNode;
}

export function useExportAction(defaults: ExportDefaults): ExportAction {
  const { t } = useTranslation();
  const canExport = useCanCall(exportRoutes["movements.csv"]);
  const { getWriteProps } = useWriteGuard();
  const [isOpen, setIsOpen] = useState(false);
  return {
    exportAction: {
      label: t("reports.export.title"),
      description: t("reports.export.menuDescription"),
      icon: "download",
      isVisible: canExport,
      ...getWriteProps(() => setIsOpen(true)),
    },
    exportDialog: isOpen && <ExportDialog defaults={defaults} onClose={() => setIsOpen(false)} />,
  };
}
