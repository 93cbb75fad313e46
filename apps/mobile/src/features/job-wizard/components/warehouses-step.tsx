import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { ChoiceRow } from "@ridgeboard/ui/components/choice-row";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Field } from "@ridgeboard/ui/components/field";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useWriteGuard } from "../../../api/use-write-guard";
import { QueryState } from "../../../components/query-state";
import { useFormField } from "../../../forms/use-form-field";
import { useCanCall } from "../../../state/use-session";
import { AddWarehouseDialog } from "../../warehouses";
import { getSelectedWarehouses, toggleId } from "../job-form";
import type { WizardStepProps } from "../wizard-step-props";

export function WarehousesStep({ form, warehouses }: WizardStepProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(form, "warehouseIds");
  const [isCreating, setIsCreating] = useState(false);
  const selectedIds = getSelectedWarehouses(value, warehouses.data ?? []).map(({ id }) => id);

  return (
    <>
      <QueryState query={warehouses}>
        {(choices) => (
          <Field label={t("jobs.fields.warehouseIds")} isLabelHidden error={error}>
            {choices.length === 0 && <NoWarehousesState onCreate={() => setIsCreating(true)} />}
            <View role="group" aria-label={t("jobs.fields.warehouseIds")} className="gap-2">
              {choices.map(({ id, name, archived }) => (
                <ChoiceRow
                  key={id}
                  kind="checkbox"
                  leading={<IconTile icon="package" />}
                  label={name}
                  description={archived ? t("jobs.wizard.warehouses.archived") : undefined}
                  isSelected={selectedIds.includes(id)}
                  onPress={() => onChange(toggleId(selectedIds, id))}
                />
              ))}
            </View>
          </Field>
        )}
      </QueryState>
      {isCreating && <AddWarehouseDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}

function NoWarehousesState({ onCreate }: { readonly onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const canCreate = useCanCall(warehouseRoutes.createWarehouse);
  const createAction = { label: t("jobs.wizard.warehouses.create"), ...getWriteProps(onCreate) };

  return (
    <EmptyState
      icon="package"
      title={t("warehouses.emptyTitle")}
      message={
        canCreate
          ? t("jobs.wizard.warehouses.emptyMessage")
          : t("jobs.wizard.warehouses.emptyMessageWithoutPermission")
      }
      action={canCreate ? createAction : undefined}
    />
  );
}
