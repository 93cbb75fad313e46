import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  approveRequest,
  assignEquipment,
  createEquipment,
  getEquipment,
  listUsages,
  requestCheckout,
  setExpectedReturn,
} from "@ridgeboard/test/support/equipment-fixtures";
import { listNotificationEvents } from "@ridgeboard/test/support/notification-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

import { createCrew } from "./create-crew";

const server = setUpTestServer();

test("approval assigns the equipment to the requester", async () => {
  const { manager, worker, welder } = await createCrew(server);
  const request = await requestCheckout(worker, welder);

  await manager.call(equipmentRoutes.approveRequest, { params: { id: request.id } });

  expect(await getEquipment(worker, welder)).toMatchObject({
    status: "assigned",
    holderId: worker.id,
    holderName: worker.displayName,
    usageId: request.id,
    expectedReturn: request.expectedReturn,
  });
});

test("approval declines the other requests", async () => {
  const { manager, worker, coworker, welder } = await createCrew(server);
  await requestCheckout(coworker, welder);

  await assignEquipment(manager, worker, welder);

  expect(await listUsages(manager, welder)).toMatchObject([
    { requesterId: worker.id, state: "approved" },
    { requesterId: coworker.id, state: "declined", declineReason: "assigned_elsewhere" },
  ]);
});

test("simultaneous approvals of competing requests leave one holder", async () => {
  const { company, manager, welder } = await createCrew(server);
  const requests = await Promise.all(
    Array.from({ length: 6 }, async () =>
      requestCheckout(await company.addMember("worker"), welder),
    ),
  );

  const responses = await Promise.all(
    requests.map(({ id }) => manager.fetch(equipmentRoutes.approveRequest, { params: { id } })),
  );

  const statuses = responses.map((response) => response.status);
  expect([...statuses].sort()).toEqual([200, 409, 409, 409, 409, 409]);
  expect(await getEquipment(manager, welder)).toMatchObject({
    holderId: requests[statuses.indexOf(200)].requesterId,
    openRequestCount: 0,
  });
});

test("approvers are notified of requests, and requesters of decisions", async () => {
  const { manager, worker, coworker, welder } = await createCrew(server);
  await requestCheckout(coworker, welder);

  await assignEquipment(manager, worker, welder);

  expect(await listNotificationEvents(server, manager)).toEqual([
    "equipment_requested",
    "equipment_requested",
  ]);
  expect(await listNotificationEvents(server, worker)).toEqual(["equipment_approved"]);
  expect(await listNotificationEvents(server, coworker)).toEqual(["equipment_declined"]);
});

test("a requester sees their own request and how many are open", async () => {
  const { worker, coworker, welder } = await createCrew(server);
  await requestCheckout(coworker, welder);

  const request = await requestCheckout(worker, welder);

  expect(await getEquipment(worker, welder)).toMatchObject({
    status: "available",
    openRequestCount: 2,
    ownRequestId: request.id,
  });
});

test("the queue lists the oldest request first", async () => {
  const { manager, worker, coworker, welder } = await createCrew(server);
  await requestCheckout(coworker, welder);
  await requestCheckout(worker, welder);

  const { items } = await manager.call(equipmentRoutes.listCheckoutRequests);

  expect(items).toMatchObject([
    { requesterName: coworker.displayName, equipmentName: welder.name, openRequestCount: 2 },
    { requesterName: worker.displayName },
  ]);
});

test.each([
  ["requestedAt", "desc", ["Ladder", "Compressor", "Saw"]],
  ["equipment", "asc", ["Compressor", "Ladder", "Saw"]],
  ["expectedReturn", "asc", ["Compressor", "Saw", "Ladder"]],
])("the queue sorts by %s %s", async (sort, order, expectedNames) => {
  const { manager, worker, welder } = await createCrew(server);
  for (const [name, dayCount] of Object.entries({ Saw: 3, Compressor: 2, Ladder: 4 })) {
    const equipment = await createEquipment(manager, { name, warehouseId: welder.warehouseId });
    const expectedReturn = addDays(getToday("UTC"), dayCount);
    await requestCheckout(worker, equipment, { expectedReturn });
  }

  const { items } = await manager.call(equipmentRoutes.listCheckoutRequests, {
    query: { sort, order },
  });

  expect(items.map(({ equipmentName }) => equipmentName)).toEqual(expectedNames);
});

test("a second open request by the same person is refused", async () => {
  const { worker, welder } = await createCrew(server);
  await requestCheckout(worker, welder);

  await expect(requestCheckout(worker, welder)).rejects.toMatchObject({
    code: "duplicate_request",
  });
});

test("assigned equipment cannot be requested", async () => {
  const { manager, worker, coworker, welder } = await createCrew(server);
  await assignEquipment(manager, worker, welder);

  await expect(requestCheckout(coworker, welder)).rejects.toMatchObject({
    status: 409,
    code: "equipment_unavailable",
  });
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "the earliest return date is today in %s",
  async (timeZone) => {
    const { worker, welder } = await createCrew(server, { timeZone });
    const today = getToday(timeZone);

    await expect(
      requestCheckout(worker, welder, { expectedReturn: addDays(today, -1) }),
    ).rejects.toMatchObject({ fields: { expectedReturn: { code: "return_date_past" } } });
    expect(await requestCheckout(worker, welder, { expectedReturn: today })).toMatchObject({
      expectedReturn: today,
    });
  },
);

test("a request whose date has passed is approved only with a new date", async () => {
  const { manager, worker, welder } = await createCrew(server);
  const request = await requestCheckout(worker, welder);
  await setExpectedReturn(server, request, "2020-01-01");

  await expect(approveRequest(manager, request)).rejects.toMatchObject({
    code: "return_date_past",
  });
  expect(await approveRequest(manager, request, { expectedReturn: "2999-01-01" })).toMatchObject({
    state: "approved",
    expectedReturn: "2999-01-01",
  });
});

test("declining one request leaves the others open", async () => {
  const { manager, worker, coworker, welder } = await createCrew(server);
  await requestCheckout(coworker, welder);
  const { id } = await requestCheckout(worker, welder);

  await manager.call(equipmentRoutes.declineRequest, { params: { id }, body: { notes: "Booked" } });

  expect(await listUsages(worker, welder)).toMatchObject([
    { state: "declined", notes: "Booked", decidedByName: manager.displayName },
    { state: "requested" },
  ]);
});

test("a withdrawn request cannot be approved", async () => {
  const { manager, worker, welder } = await createCrew(server);
  const request = await requestCheckout(worker, welder);

  await worker.call(equipmentRoutes.withdrawRequest, { params: { id: request.id } });

  await expect(approveRequest(manager, request)).rejects.toMatchObject({ code: "request_closed" });
});

test("only the requester can withdraw", async () => {
  const { worker, coworker, welder } = await createCrew(server);
  const { id } = await requestCheckout(worker, welder);

  await expect(
    coworker.call(equipmentRoutes.withdrawRequest, { params: { id } }),
  ).rejects.toMatchObject({ status: 403 });
});

test("another company's request is not found", async () => {
  const { worker, welder } = await createCrew(server);
  const otherCrew = await createCrew(server);
  const request = await requestCheckout(worker, welder);

  await expect(approveRequest(otherCrew.manager, request)).rejects.toMatchObject({ status: 404 });
});

test("deactivation declines only that member's requests", async () => {
  const { company, manager, worker, coworker, welder } = await createCrew(server);
  await requestCheckout(coworker, welder);
  await requestCheckout(worker, welder);

  await updateMember(company.admin, worker.id, { active: false });

  expect(await listUsages(manager, welder)).toMatchObject([
    { state: "declined", declineReason: "requester_deactivated" },
    { state: "requested" },
  ]);
});
