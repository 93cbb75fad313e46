import type { EquipmentAction } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { router } from "expo-router";
import type { TFunction } from "i18next";

import type { MenuAction } from "../../components/actions-menu";
import type { EquipmentDialog } from "./use-equipment-detail-controller";

interface FooterAction extends MenuAction {
  readonly isPrimary?: boolean;
}

interface ActionOptions {
  readonly equipment: Equipment;
  readonly allowed: Readonly<Record<EquipmentAction, boolean>>;
  readonly openDialog: (dialog: EquipmentDialog) => void;
}

/** The next steps in the equipment's current state, the main one last. */
export function buildFooterActions(
  t: TFunction,
  { equipment, allowed, openDialog }: ActionOptions,
): FooterAction[] {
  const { id, usageId, ownRequestId } = equipment;
  const actions: FooterAction[] = [
    {
      label: t("equipment.maintenance.start"),
      icon: "tool",
      isVisible: allowed.startMaintenance,
      onPress: () => openDialog({ kind: "startMaintenance" }),
    },
    {
      label: t("equipment.extend.action"),
      icon: "calendar",
      isVisible: allowed.changeReturnDate,
      onPress: () => usageId && openDialog({ kind: "extend", usageId }),
    },
    {
      label: t("equipment.withdraw.action"),
      icon: "x",
      isVisible: allowed.withdraw,
      onPress: () => ownRequestId && openDialog({ kind: "withdraw", usageId: ownRequestId }),
    },
    {
      label: t("equipment.maintenance.finish"),
      icon: "check",
      isVisible: allowed.finishMaintenance,
      isPrimary: true,
      onPress: () => openDialog({ kind: "finishMaintenance" }),
    },
    {
      ...buildRequestAction(t, id),
      isVisible: allowed.request && !allowed.startMaintenance,
      isPrimary: true,
    },
    {
      label: t(allowed.return ? "equipment.return.action" : "equipment.checkIn.action"),
      icon: "corner-down-left",
      isVisible: allowed.return || allowed.checkIn,
      isPrimary: true,
      onPress: () => router.push(`/equipment/${id}/return`),
    },
  ];
  return actions.filter((action) => action.isVisible);
}

export function buildMenuActions(
  t: TFunction,
  { equipment, allowed, openDialog }: ActionOptions,
): MenuAction[] {
  return [
    // Managers seldom request equipment, so their footer has the maintenance action instead.
    {
      ...buildRequestAction(t, equipment.id),
      isVisible: allowed.request && allowed.startMaintenance,
    },
    {
      label: t("common.actions.edit"),
      icon: "edit-2",
      isVisible: allowed.edit,
      onPress: () => router.push(`/equipment/${equipment.id}/edit`),
    },
    {
      label: t("common.actions.archive"),
      icon: "archive",
      isVisible: allowed.archive,
      isDestructive: true,
      onPress: () => openDialog({ kind: "archive" }),
    },
  ];
}

function buildRequestAction(t: TFunction, equipmentId: string): Omit<MenuAction, "isVisible"> {
  return {
    label: t("equipment.checkout.title"),
    icon: "edit-3",
    onPress: () => router.push(`/equipment/${equipmentId}/checkout`),
  };
}
