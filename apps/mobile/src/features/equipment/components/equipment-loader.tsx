import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";

import { useApiQuery } from "../../../api/use-api-query";
import { QueryPlaceholder } from "../../../components/query-state";
import { ScreenHeader } from "../../../navigation/screen-header";

interface EquipmentLoaderProps {
  readonly equipmentId: string;
  readonly title: string;
  /** Renders the whole page once the equipment has loaded. */
  readonly children: (equipment: Equipment) => ReactElement;
}

export function EquipmentLoader({
  equipmentId,
  title,
  children,
}: EquipmentLoaderProps): ReactElement {
  const query = useApiQuery(equipmentRoutes.getEquipment, { params: { id: equipmentId } });
  return (
    <>
      <ScreenHeader title={title} />
      {query.data ? (
        children(query.data)
      ) : (
        <Screen>
          <QueryPlaceholder query={query} />
        </Screen>
      )}
    </>
  );
}
