import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import type { ShortLine } from "../load-form";

export function ShortageBanner({ lines }: { readonly lines: readonly ShortLine[] }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const sentences = lines.map((line) =>
    t("movements.load.shortLine", {
      name: line.materialName,
      available: formatQuantity(line.availableQuantity),
      quantity: formatQuantity(line.quantity, line.unit),
    }),
  );
  return (
    <Banner tone="warning" title={t("errors.insufficient_stock")} message={sentences.join("\n")} />
  );
}
