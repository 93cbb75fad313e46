import type { RouteInput } from "@ridgeboard/domain/api/route";
import type { Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";

type CreateBody = RouteInput<typeof materialRoutes.createMaterial>["body"];
type UpdateBody = RouteInput<typeof materialRoutes.updateMaterial>["body"];

interface StockLevelValues {
  warehouseId: string;
  warehouseName: string;
  quantity: string;
  /** The stock that the user was last shown. */
  expectedQuantity: string;
  minimumQuantity: string;
}

export interface MaterialFormValues {
  name: string;
  sku: string;
  unit: string;
  unitPrice: string;
  stock: StockLevelValues[];
}

/** Has one stock row for each warehouse of the company, stocked or not. */
export function buildMaterialFormValues(
  warehouses: readonly WarehouseOption[],
  material?: Material,
): MaterialFormValues {
  const { name = "", sku = "", unit = "", unitPrice = "" } = material ?? {};
  const stock = warehouses.map((warehouse) => buildStockLevelValues(warehouse, material));
  return { name, sku, unit, unitPrice, stock };
}

export function buildStockLevelValues(
  warehouse: WarehouseOption,
  material?: Material,
): StockLevelValues {
  const level = material?.stock.find(({ warehouseId }) => warehouseId === warehouse.id);
  return {
    warehouseId: warehouse.id,
    warehouseName: warehouse.name,
    quantity: level?.quantity ?? "",
    expectedQuantity: level?.quantity ?? "0",
    minimumQuantity:
      level === undefined || level.minimumQuantity === "0" ? "" : level.minimumQuantity,
  };
}

// Both bodies keep an entry for every stock row, so that an error's index is the row's index.

export function buildCreateBody({ stock, ...fields }: MaterialFormValues): CreateBody {
  return {
    ...fields,
    stock: stock.map(({ warehouseId, quantity, minimumQuantity }) => ({
      warehouseId,
      quantity: quantity || undefined,
      minimumQuantity: minimumQuantity || undefined,
    })),
  };
}

/** Holds only what the user changed, so that saving cannot undo someone else's change. */
export function buildUpdateBody(
  values: MaterialFormValues,
  initialValues: MaterialFormValues,
): UpdateBody {
  return {
    name: omitUnchanged(values.name, initialValues.name),
    sku: omitUnchanged(values.sku, initialValues.sku),
    unit: omitUnchanged(values.unit, initialValues.unit),
    unitPrice: omitUnchanged(values.unitPrice, initialValues.unitPrice),
    stock: values.stock.map((level, index) => ({
      warehouseId: level.warehouseId,
      minimumQuantity: omitUnchanged(
        level.minimumQuantity || "0",
        initialValues.stock[index]?.minimumQuantity || "0",
      ),
      ...(isQuantityChanged(level) && {
        quantity: level.quantity,
        expectedQuantity: level.expectedQuantity,
      }),
    })),
  };
}

/** Clearing the field of a stocked warehouse is a change, which validation then rejects. */
function isQuantityChanged({ quantity, expectedQuantity }: StockLevelValues): boolean {
  return (quantity || "0") !== expectedQuantity;
}

function omitUnchanged(value: string, initialValue: string): string | undefined {
  return value === initialValue ? undefined : value;
}
