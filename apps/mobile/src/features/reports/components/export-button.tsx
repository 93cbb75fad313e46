import { Button } from "@ridgeboard/ui/components/button";
import type { ReactElement } from "react";

import { useExportAction } from "../use-export-action";
import type { ExportDefaults } from "../use-export-controller";

/** A header button that opens the export dialog. */
export function ExportButton(defaults: ExportDefaults): ReactElement | null {
  const { exportAction, exportDialog } = useExportAction(defaults);
  const { label, icon, isVisible, isUnavailable, onPress } = exportAction;
  if (!isVisible) return null;
  return (
    <>
      <Button
        variant="ghost"
        size="compact"
        icon={icon}
        label={label}
        isUnavailable={isUnavailable}
        onPress={onPress}
      />
      {exportDialog}
    </>
  );
}
