export { MovementCard, useMovementColumns } from "./components/movement-rows";
export { OutstandingMaterials } from "./components/outstanding-materials";
export { SendToQcDialog } from "./components/send-to-qc-dialog";
export { JobMaterialsTab } from "./job-materials-tab";
