import { parseLabelCode } from "@ridgeboard/domain/scanning/label-code";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorText } from "../../../i18n/error-text";
import { useCanCall } from "../../../state/use-session";
import type { ScanResult } from "../scan-result";
import type { ScanController } from "../use-scan-controller";

interface ScanResultsProps {
  readonly controller: ScanController;
}

export function ScanResults({ controller }: ScanResultsProps): ReactElement {
  return (
    <View className="gap-2">
      {controller.results.map((result) => (
        <ScanResultRow key={result.code} result={result} controller={controller} />
      ))}
    </View>
  );
}

function ScanResultRow({
  result,
  controller,
}: ScanResultsProps & { readonly result: ScanResult }): ReactElement | null {
  const { t } = useTranslation();
  const canLink = useCanCall(scanningRoutes.linkBarcode);
  const { code } = result;
  const linkAction = {
    label: t("scanning.barcodes.linkToItem"),
    onPress: () => controller.setCodeToLink(code),
  };
  const retryAction = {
    label: t("common.actions.retry"),
    onPress: () => controller.submitCode(code),
  };

  switch (result.kind) {
    case "matched":
      if (result.status === "opened") return null;
      return (
        <Banner
          tone={result.status === "added" ? "success" : "warning"}
          title={result.name}
          message={t(`scanning.result.${result.status}`)}
        />
      );
    case "ambiguous":
      return (
        <Section title={t("scanning.result.ambiguousTitle")}>
          {result.matches.map((match) => (
            <ListRow
              key={match.id}
              title={match.name}
              subtitle={
                match.type === "material"
                  ? t("scanning.result.material", { sku: match.sku })
                  : t("scanning.result.equipment", { serial: match.serial })
              }
              leading={<IconTile icon={match.type === "material" ? "package" : "tool"} />}
              onPress={() => controller.selectMatch(code, match)}
            />
          ))}
        </Section>
      );
    case "unknown":
      if (parseLabelCode(code)) {
        return <Banner tone="warning" message={t("scanning.result.unknownLabel")} />;
      }
      return (
        <Banner
          tone="warning"
          title={code}
          message={t("scanning.result.unknown")}
          action={canLink ? linkAction : undefined}
        />
      );
    case "unreadable":
      return <Banner tone="warning" message={t("scanning.result.unreadable")} />;
    case "failed":
      return (
        <Banner
          tone="danger"
          title={code}
          message={getErrorText(t, result.error)}
          action={retryAction}
        />
      );
  }
}
