export { MissingWarehouseBanner, MissingWarehouseState } from "./components/missing-warehouse";
export { AddWarehouseDialog } from "./components/warehouse-form-dialogs";
