import { Checkbox } from "@ridgeboard/ui/components/checkbox";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { useTranslation } from "react-i18next";

import { getIdentifier, type LabeledRecord, type LabelType } from "./label-sources";

export function useLabelColumns(
  type: LabelType,
  selectedIds: readonly string[],
  toggleSelection: (id: string) => void,
): Column<LabeledRecord>[] {
  const { t } = useTranslation();
  return [
    {
      key: "name",
      title: t("common.fields.name"),
      flex: 2,
      render: ({ id, name }) => (
        <Checkbox
          label={name}
          isChecked={selectedIds.includes(id)}
          onChange={() => toggleSelection(id)}
        />
      ),
    },
    {
      key: "identifier",
      title: t(type === "material" ? "inventory.sku" : "equipment.fields.serial"),
      render: getIdentifier,
    },
  ];
}
