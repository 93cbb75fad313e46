import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Screen } from "@ridgeboard/ui/components/screen";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../api/use-is-online";
import { PermissionGate } from "../../components/permission-gate";
import { dismissToScreen } from "../../navigation/open-screen";
import { ScreenHeader } from "../../navigation/screen-header";
import { CodeScanner } from "./components/code-scanner";
import { LinkBarcodePicker } from "./components/link-barcode-picker";
import { ScanResults } from "./components/scan-results";
import type { MatchStatus, ScanMatch } from "./scan-result";
import { useScanController } from "./use-scan-controller";

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const controller = useScanController({ onMatch: openMatch });
  const { codeToLink } = controller;

  return (
    <>
      <ScreenHeader title={t("scanning.scan")} />
      <PermissionGate route={scanningRoutes.lookUpCode}>
        <Screen width="narrow">
          {!isOnline && (
            <Banner
              tone="warning"
              icon="wifi-off"
              title={t("common.offline.title")}
              message={t("scanning.offline")}
            />
          )}
          {isFocused && codeToLink === null && (
            <CodeScanner isBusy={controller.isLookingUp} onScan={controller.submitCode} />
          )}
          <ScanResults controller={controller} />
        </Screen>
      </PermissionGate>
      {codeToLink !== null && <LinkBarcodePicker code={codeToLink} controller={controller} />}
    </>
  );
}

function openMatch({ type, id }: ScanMatch): MatchStatus {
  dismissToScreen(type === "material" ? `/inventory/${id}` : `/equipment/${id}`);
  return "opened";
}
