import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { PhotoGrid } from "../../documents";

/** The inspector's note and photos, beside those of the fix. */
export function ResultDetails({ result }: { readonly result: QcResult }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isWide = useIsWide();
  const { note, photos, fix } = result;
  const hasFinding = note !== "" || photos.length > 0;
  if (!hasFinding && fix === null) return null;

  return (
    <View className={isWide ? "flex-row gap-2" : "gap-2"}>
      {hasFinding && (
        <DetailsPanel label={t("qc.finding")} tone="muted" note={note} photos={photos} />
      )}
      {fix && (
        <DetailsPanel
          label={t("qc.punchList.fixedBy", { name: fix.fixerName, date: formatDate(fix.at) })}
          tone="success"
          note={fix.note}
          photos={fix.photos}
        />
      )}
    </View>
  );
}

interface DetailsPanelProps {
  readonly label: string;
  readonly tone: "muted" | "success";
  readonly note: string;
  readonly photos: readonly JobDocument[];
}

function DetailsPanel({ label, tone, note, photos }: DetailsPanelProps): ReactElement {
  const isWide = useIsWide();
  return (
    <View className={`gap-2 rounded-xl bg-surface p-3 ${isWide ? "flex-1" : ""}`}>
      <View>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {note !== "" && <Text selectable>{note}</Text>}
      </View>
      <PhotoGrid photos={photos} />
    </View>
  );
}
