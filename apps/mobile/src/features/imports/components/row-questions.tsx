import { EQUIPMENT_CONDITIONS } from "@ridgeboard/domain/equipment/equipment-schemas";
import { DEFAULT_IMPORT_CONDITION } from "@ridgeboard/domain/imports/import-rules";
import { unitField } from "@ridgeboard/domain/inventory/material-fields";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { Checkbox } from "@ridgeboard/ui/components/checkbox";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { SelectField } from "@ridgeboard/ui/components/select-field";
import { TextField } from "@ridgeboard/ui/components/text-field";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useWarehouseOptions } from "../../../api/use-warehouse-options";
import { useCanCall } from "../../../state/use-session";
import { MissingWarehouseBanner } from "../../warehouses";
import { getQuestionText, hasColumn, type QuestionProps } from "../import-questions";

/** Each preview uploads the file again, so it waits for a pause in typing. */
const TYPING_DELAY_MS = 500;

/** The questions that the file's rows raise. */
export function RowQuestions(props: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const canCount = useCanCall(stockRoutes.countStock);
  const { report } = props;
  const { kind, options, changeOptions } = props.controller;

  return (
    <>
      <WarehouseQuestion {...props} />
      <DefaultUnitQuestion {...props} />
      {kind === "equipment" && report.createdCount > 0 && !hasColumn(report, "condition") && (
        <SelectField
          label={t("imports.options.defaultCondition")}
          options={EQUIPMENT_CONDITIONS.map((value) => ({
            value,
            label: t(`equipment.conditions.${value}`),
          }))}
          value={options.defaultCondition ?? DEFAULT_IMPORT_CONDITION}
          onChange={(defaultCondition) => changeOptions({ defaultCondition })}
        />
      )}
      {canCount && report.stockFingerprint !== undefined && (
        <Checkbox
          label={t("imports.options.countExisting")}
          description={t(`imports.options.countExisting${options.countExisting ? "On" : "Off"}`)}
          isChecked={options.countExisting ?? false}
          onChange={(countExisting) => changeOptions({ countExisting })}
        />
      )}
    </>
  );
}

function WarehouseQuestion({ controller, report }: QuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const warehouses = useWarehouseOptions();
  const [isAnswered, setIsAnswered] = useState(false);
  const { kind, options, changeOptions } = controller;
  const prompt = getQuestionText(t, report, "warehouse_required");
  const needsWarehouse =
    kind === "equipment"
      ? report.createdCount > 0
      : hasColumn(report, "quantity") || hasColumn(report, "minimumQuantity");
  const appliesToAllRows = needsWarehouse && !hasColumn(report, "warehouse");

  if (!prompt && !isAnswered && !appliesToAllRows) return null;
  if (warehouses.data?.length === 0) {
    return <MissingWarehouseBanner message={t("imports.options.missingWarehouse")} />;
  }
  return (
    <SelectField
      label={t(`imports.${kind}.warehouse`)}
      placeholder={t("imports.options.choose")}
      error={prompt}
      options={warehouses.options}
      value={options.warehouseId}
      onChange={(warehouseId) => {
        setIsAnswered(true);
        changeOptions({ warehouseId });
      }}
    />
  );
}

function DefaultUnitQuestion({ controller, report }: QuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const [typedUnit, setTypedUnit] = useState<string | null>(null);
  const prompt = getQuestionText(t, report, "default_unit_required");
  if (!prompt && typedUnit === null) return null;
  const suggestions = Object.values(t("inventory.form.units", { returnObjects: true }));

  function changeUnit(text: string, delayMs?: number): void {
    setTypedUnit(text);
    controller.changeOptions({ defaultUnit: text.trim() }, delayMs);
  }

  return (
    <View className="gap-2">
      <TextField
        label={t("imports.options.defaultUnit")}
        error={typedUnit?.trim() ? undefined : prompt}
        autoCapitalize="none"
        maxLength={unitField.maxLength ?? undefined}
        isDisabled={controller.status === "applying"}
        value={typedUnit ?? ""}
        onChangeText={(text) => changeUnit(text, TYPING_DELAY_MS)}
      />
      <FilterChips
        label={t("inventory.form.unitSuggestions")}
        options={suggestions.map((unit) => ({ value: unit, label: unit }))}
        value={typedUnit ?? ""}
        onChange={(unit) => changeUnit(unit)}
      />
    </View>
  );
}
