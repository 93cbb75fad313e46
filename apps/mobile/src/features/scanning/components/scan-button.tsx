import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCanCall } from "../../../state/use-session";

interface ScanButtonProps {
  /** Defaults to opening the scan screen. */
  readonly onPress?: () => void;
}

export function ScanButton({ onPress = openScanScreen }: ScanButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const canScan = useCanCall(scanningRoutes.lookUpCode);
  if (!canScan) return null;
  return <IconButton icon="scan" label={t("scanning.scan")} onPress={onPress} />;
}

function openScanScreen(): void {
  router.navigate("/scan");
}
