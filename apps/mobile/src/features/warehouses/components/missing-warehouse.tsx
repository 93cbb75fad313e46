import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import type { ButtonProps } from "@ridgeboard/ui/components/button";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../../api/use-write-guard";
import { useCanCall } from "../../../state/use-session";
import { AddWarehouseDialog } from "./warehouse-form-dialogs";

interface AddWarehouseAction {
  /** Undefined for a role that may not add a warehouse. */
  readonly action: Pick<ButtonProps, "label" | "isUnavailable" | "onPress"> | undefined;
  readonly dialog: ReactNode;
}

/** For a form that works without a warehouse, apart from one section. */
export function MissingWarehouseBanner({ message }: { readonly message: string }): ReactElement {
  const { action, dialog } = useAddWarehouseAction();
  return (
    <>
      <Banner tone="accent" icon="map-pin" message={message} action={action} />
      {dialog}
    </>
  );
}

/** Replaces a form that cannot be used until a warehouse is added. */
export function MissingWarehouseState({
  title,
  message,
}: {
  readonly title: string;
  readonly message: string;
}): ReactElement {
  const { action, dialog } = useAddWarehouseAction();
  return (
    <>
      <EmptyState icon="map-pin" title={title} message={message} action={action} />
      {dialog}
    </>
  );
}

function useAddWarehouseAction(): AddWarehouseAction {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const canAdd = useCanCall(warehouseRoutes.createWarehouse);
  const [isOpen, setIsOpen] = useState(false);
  const action = { label: t("warehouses.add"), ...getWriteProps(() => setIsOpen(true)) };
  return {
    action: canAdd ? action : undefined,
    dialog: isOpen && <AddWarehouseDialog onClose={() => setIsOpen(false)} />,
  };
}
