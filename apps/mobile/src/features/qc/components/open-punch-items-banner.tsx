import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getOpenItems } from "../qc-presentation";

export function OpenPunchItemsBanner({
  punchList,
}: {
  readonly punchList: readonly QcResult[];
}): ReactElement | null {
  const { t } = useTranslation();
  const openItems = getOpenItems(punchList);
  if (openItems.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="tool"
      title={t("qc.punchList.openItems", { count: openItems.length })}
      message={openItems.map(({ title }) => title).join("\n")}
    />
  );
}
