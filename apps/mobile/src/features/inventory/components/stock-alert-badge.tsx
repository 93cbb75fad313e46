import { Badge } from "@ridgeboard/ui/components/badge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StockAlert } from "../stock-presentation";

const ALERT_TONES = { outOfStock: "danger", lowStock: "warning" } as const;

export function StockAlertBadge({ alert }: { readonly alert: StockAlert }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`inventory.${alert}`)} tone={ALERT_TONES[alert]} />;
}
