import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { approveRequest } from "./approve-request";
import { archiveEquipment } from "./archive-equipment";
import { changeReturnDate } from "./change-return-date";
import { createEquipment } from "./create-equipment";
import { declineRequest, withdrawRequest } from "./decline-requests";
import { getEquipment, listEquipment } from "./equipment-queries";
import { finishMaintenance, listMaintenanceEntries, startMaintenance } from "./maintenance";
import { requestCheckout } from "./request-checkout";
import { checkInEquipment, returnEquipment } from "./return-equipment";
import { equipmentRemindersTask } from "./send-equipment-reminders";
import { getSignature } from "./signatures";
import { updateEquipment } from "./update-equipment";
import { listCheckoutRequests, listUsages } from "./usage-queries";

export const equipmentModule: ServerModule = {
  endpoints: [
    implementRoute(equipmentRoutes.listEquipment, listEquipment),
    implementRoute(equipmentRoutes.getEquipment, ({ database, actor, params }) =>
      getEquipment(database, actor, params.id),
    ),
    implementCommand(equipmentRoutes.createEquipment, createEquipment),
    implementCommand(equipmentRoutes.updateEquipment, updateEquipment),
    implementCommand(equipmentRoutes.archiveEquipment, archiveEquipment),
    implementRoute(equipmentRoutes.listMaintenanceEntries, listMaintenanceEntries),
    implementCommand(equipmentRoutes.startMaintenance, startMaintenance),
    implementCommand(equipmentRoutes.finishMaintenance, finishMaintenance),
    implementRoute(equipmentRoutes.listUsages, listUsages),
    implementCommand(equipmentRoutes.requestCheckout, requestCheckout),
    implementRoute(equipmentRoutes.listCheckoutRequests, listCheckoutRequests),
    implementCommand(equipmentRoutes.approveRequest, approveRequest),
    implementCommand(equipmentRoutes.declineRequest, declineRequest),
    implementCommand(equipmentRoutes.withdrawRequest, withdrawRequest),
    implementCommand(equipmentRoutes.changeReturnDate, changeReturnDate),
    implementCommand(equipmentRoutes.returnEquipment, returnEquipment),
    implementCommand(equipmentRoutes.checkInEquipment, checkInEquipment),
    implementRoute(equipmentRoutes.getSignature, getSignature),
  ],
  tasks: [equipmentRemindersTask],
};
