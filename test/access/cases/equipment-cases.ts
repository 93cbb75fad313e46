import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { labelRoutes } from "@ridgeboard/domain/labels/label-routes";
import { buildLabelCode } from "@ridgeboard/domain/scanning/label-code";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";

import {
  approveRequest,
  createEquipment,
  createSignature,
  requestCheckout,
} from "../../support/equipment-fixtures";
import { MANAGERS, MANAGERS_AND_WORKERS } from "../support/route-company";
import { buildInput, defineCase } from "./define-case";

const signature = await createSignature();
const expectedReturn = addDays(getToday("UTC"), 3);
const condition = "good";
const notes = "Nozzle replaced";

export const equipmentCases = [
  defineCase(equipmentRoutes.listEquipment, MANAGERS_AND_WORKERS, ({ worker }) => ({
    query: { holderId: worker.id },
  })),
  defineCase(equipmentRoutes.getEquipment, MANAGERS_AND_WORKERS, buildArranger(addEquipment)),
  defineCase(equipmentRoutes.createEquipment, MANAGERS, ({ warehouse }) => ({
    body: {
      name: "Nail gun",
      serial: crypto.randomUUID().slice(0, 8),
      warehouseId: warehouse.id,
      condition,
    },
  })),
  defineCase(equipmentRoutes.updateEquipment, MANAGERS, async (company) =>
    buildInput(await addEquipment(company), {
      name: "Nail gun",
      warehouseId: company.warehouse.id,
    }),
  ),
  defineCase(equipmentRoutes.archiveEquipment, MANAGERS, buildArranger(addEquipment)),
  defineCase(
    equipmentRoutes.listMaintenanceEntries,
    MANAGERS_AND_WORKERS,
    buildArranger(addEquipmentInMaintenance),
  ),
  defineCase(equipmentRoutes.startMaintenance, MANAGERS, buildArranger(addEquipment, { notes })),
  defineCase(
    equipmentRoutes.finishMaintenance,
    MANAGERS,
    buildArranger(addEquipmentInMaintenance, { condition, notes }),
  ),

  defineCase(equipmentRoutes.listUsages, MANAGERS_AND_WORKERS, async (company) =>
    buildInput({ id: (await addCheckout(company)).equipmentId }),
  ),
  defineCase(
    equipmentRoutes.requestCheckout,
    MANAGERS_AND_WORKERS,
    buildArranger(addEquipment, { expectedReturn, signature }),
  ),
  defineCase(equipmentRoutes.listCheckoutRequests, MANAGERS, async (company) => {
    await addRequest(company);
    return {};
  }),
  defineCase(equipmentRoutes.approveRequest, MANAGERS, buildArranger(addRequest)),
  defineCase(equipmentRoutes.declineRequest, MANAGERS, buildArranger(addRequest)),
  defineCase(equipmentRoutes.withdrawRequest, ["worker"], buildArranger(addRequest)),
  defineCase(
    equipmentRoutes.changeReturnDate,
    MANAGERS,
    buildArranger(addCheckout, { expectedReturn }),
  ),
  defineCase(
    equipmentRoutes.returnEquipment,
    ["worker"],
    buildArranger(addCheckout, { condition, signature }),
  ),
  defineCase(
    equipmentRoutes.checkInEquipment,
    MANAGERS,
    buildArranger(addCheckout, { condition, signature, notes }),
  ),
  defineCase(equipmentRoutes.getSignature, [...MANAGERS, "worker"], async (company) =>
    buildInput({ id: (await addRequest(company)).checkoutSignatureId }),
  ),

  defineCase(scanningRoutes.lookUpCode, MANAGERS_AND_WORKERS, async (company) => {
    const { id } = await addEquipment(company);
    return { query: { code: buildLabelCode(company.server.url, { type: "equipment", id }) } };
  }),
  defineCase(labelRoutes.printEquipmentLabels, MANAGERS, async (company) => ({
    body: { ids: [(await addEquipment(company)).id], paperSize: "letter" },
  })),
];

/** An `arrangeInput` function that addresses a new record from `addRecord`. */
function buildArranger(addRecord, body = undefined) {
  return async (company) => buildInput(await addRecord(company), body);
}

function addEquipment({ admin, warehouse, marker }) {
  return createEquipment(admin, { name: `${marker} welder`, warehouseId: warehouse.id });
}

async function addEquipmentInMaintenance(company) {
  const equipment = await addEquipment(company);
  await company.admin.call(equipmentRoutes.startMaintenance, buildInput(equipment, { notes }));
  return equipment;
}

async function addRequest(company) {
  return requestCheckout(company.worker, await addEquipment(company));
}

async function addCheckout(company) {
  return approveRequest(company.manager, await addRequest(company));
}
