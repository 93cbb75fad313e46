import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCanCall } from "../../../state/use-session";
import { AddWarehouseDialog } from "../../warehouses";

export function MissingWarehouseBanner({ message }: { readonly message: string }): ReactElement {
  const { t } = useTranslation();
  const canAddWarehouse = useCanCall(warehouseRoutes.createWarehouse);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t("warehouses.add"), onPress: () => setIsAdding(true) };
  return (
    <>
      <Banner
        tone="accent"
        icon="map-pin"
        message={message}
        action={canAddWarehouse ? addAction : undefined}
      />
      {isAdding && <AddWarehouseDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
