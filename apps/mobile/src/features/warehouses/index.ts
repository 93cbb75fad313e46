export { AddWarehouseDialog } from "./components/warehouse-form-dialogs";
