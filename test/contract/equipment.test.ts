import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { beforeEach, expect, test } from "vitest";

import {
  approveRequest,
  assignEquipment,
  createEquipment,
  getEquipment,
  listUsages,
  requestCheckout,
  returnEquipment,
} from "../support/equipment-fixtures";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

const PAST_RETURN = { expectedReturn: "2020-01-01" };

describeContract("equipment", () => {
  let worker;
  let otherWorker;
  let equipment;

  beforeEach(async ({ company, admin }) => {
    worker = await company.addMember("worker");
    otherWorker = await company.addMember("worker");
    equipment = await createEquipment(admin, { serial: "HW-204" });
  });

  test("a serial that differs only in case is a 409", async ({ admin }) => {
    await expectFieldError(
      createEquipment(admin, { serial: "hw-204" }),
      409,
      "serial",
      "duplicate_serial",
    );
  });

  test("an approval assigns the equipment to the requester", async ({ admin }) => {
    await assignEquipment(admin, worker, equipment);
    const page = await admin.call(equipmentRoutes.listEquipment, { query: { status: "assigned" } });
    expect(page.items).toMatchObject([{ id: equipment.id, holderId: worker.id }]);
  });

  test("an approval declines the other requests", async ({ admin }) => {
    await requestCheckout(otherWorker, equipment);
    await assignEquipment(admin, worker, equipment);
    expect(await listUsages(admin, equipment)).toMatchObject([
      { requesterId: worker.id, state: "approved" },
      { requesterId: otherWorker.id, state: "declined", declineReason: "assigned_elsewhere" },
    ]);
  });

  test("a worker's approval is a 403", async () => {
    await expectRefusal(assignEquipment(worker, worker, equipment), 403, "forbidden");
  });

  test("a second open request is a 409", async () => {
    await requestCheckout(worker, equipment);
    await expectRefusal(requestCheckout(worker, equipment), 409, "duplicate_request");
  });

  test("a request for assigned equipment is a 409", async ({ admin }) => {
    await assignEquipment(admin, worker, equipment);
    await expectRefusal(requestCheckout(otherWorker, equipment), 409, "equipment_unavailable");
  });

  test("approving a declined request is a 409", async ({ admin }) => {
    const usage = await requestCheckout(worker, equipment);
    await admin.call(equipmentRoutes.declineRequest, { params: { id: usage.id } });
    await expectRefusal(approveRequest(admin, usage), 409, "request_closed");
  });

  test("a request with a past return date is a 422", async () => {
    await expectFieldError(
      requestCheckout(worker, equipment, PAST_RETURN),
      422,
      "expectedReturn",
      "return_date_past",
    );
  });

  test("an approval with a past return date is a 422", async ({ admin }) => {
    const usage = await requestCheckout(worker, equipment);
    await expectFieldError(
      approveRequest(admin, usage, PAST_RETURN),
      422,
      "expectedReturn",
      "return_date_past",
    );
  });

  test.for([
    ["good", "available"],
    ["damaged", "under_maintenance"],
  ])("a return in %s condition makes the equipment %s", async ([condition, status], { admin }) => {
    await returnEquipment(worker, await assignEquipment(admin, worker, equipment), { condition });
    expect(await getEquipment(admin, equipment)).toMatchObject({
      condition,
      status,
      holderId: null,
    });
  });

  test("a return by someone other than the holder is a 403", async ({ admin }) => {
    const usage = await assignEquipment(admin, worker, equipment);
    await expectRefusal(returnEquipment(otherWorker, usage), 403, "forbidden");
  });

  test("a second return is a 409", async ({ admin }) => {
    const usage = await returnEquipment(worker, await assignEquipment(admin, worker, equipment));
    await expectRefusal(returnEquipment(worker, usage), 409, "invalid_state");
  });

  test("a signature is shown to its signer and not to another worker", async () => {
    const params = { id: (await requestCheckout(worker, equipment)).checkoutSignatureId };
    expect(await worker.call(equipmentRoutes.getSignature, { params })).toMatchObject({
      signerId: worker.id,
    });
    await expectRefusal(
      otherWorker.call(equipmentRoutes.getSignature, { params }),
      403,
      "forbidden",
    );
  });
});
