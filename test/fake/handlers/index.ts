import { documentHandlers } from "./document-handlers";
import { equipmentHandlers } from "./equipment-handlers";
import { inventoryHandlers } from "./inventory-handlers";
import { jobHandlers } from "./job-handlers";
import { movementHandlers } from "./movement-handlers";
import { notificationHandlers } from "./notification-handlers";
import { qcHandlers } from "./qc-handlers";
import { roleHandlers } from "./role-handlers";
import { scanningHandlers } from "./scanning-handlers";
import { sessionHandlers } from "./session-handlers";
import { signInHandlers } from "./sign-in-handlers";
import { warehouseHandlers } from "./warehouse-handlers";

/** The first match wins, so list a fixed path before a parameter that would also match it. */
export const FAKE_HANDLERS = [
  ...roleHandlers,
  ...sessionHandlers,
  ...signInHandlers,
  ...warehouseHandlers,
  ...jobHandlers,
  ...qcHandlers,
  ...movementHandlers,
  ...inventoryHandlers,
  ...equipmentHandlers,
  ...documentHandlers,
  ...scanningHandlers,
  ...notificationHandlers,
];
