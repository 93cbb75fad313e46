import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { checkConsistency } from "@ridgeboard/server/modules/consistency/check-consistency";
import { createDirectoryFileStore } from "@ridgeboard/server/platform/files/directory-file-store";
import { expect } from "vitest";

import {
  assignEquipment,
  createEquipment,
  returnEquipment,
} from "../../support/equipment-fixtures";
import { transferStock } from "../../support/inventory-fixtures";
import { updateJob } from "../../support/job-fixtures";
import { createStockedJob, pullMaterial, returnMaterial } from "../../support/movement-fixtures";
import { createTestCompany } from "../../support/test-company";
import { createWarehouse } from "../../support/warehouse-fixtures";

const CLIENT_COUNT = 4;
const RETRY_DELAY_MS = 50;

/**
 * Starts clients that pull, return, transfer and check out in a loop, on one job and one material.
 * After a 503 or a lost connection they resend with the same key; any other error fails the test.
 */
export async function startWorkload(cluster) {
  const setup = await arrangeCompany(cluster);
  const acknowledged = { ledgerEntries: [], usages: [] };
  let startedCycleCount = 0;
  let retryCount = 0;
  let isStopping = false;

  function addRetries(member) {
    async function call(route, input) {
      const idempotencyKey = randomUUID();
      while (true) {
        try {
          return await member.call(route, input, { idempotencyKey });
        } catch (error) {
          const isNetworkError = error instanceof TypeError && error.cause;
          if (!isNetworkError && error.status !== 503) throw error;
          retryCount += 1;
          await setTimeout(RETRY_DELAY_MS, undefined, { signal: cluster.destroySignal });
        }
      }
    }
    return { ...member, call };
  }

  async function runClient({ worker, equipment }) {
    const client = { worker: addRetries(worker), manager: addRetries(setup.admin), equipment };
    while (!isStopping) {
      const { ledgerEntries, usage } = await runCycle(setup, client, ++startedCycleCount);
      acknowledged.ledgerEntries.push(...ledgerEntries);
      acknowledged.usages.push(`${usage.id} ${usage.state}`);
    }
  }

  const completion = Promise.all(setup.clients.map(runClient));
  // The methods below rethrow a client's error.
  completion.catch(() => {});

  async function waitForProgress() {
    const targetCount = acknowledged.usages.length + CLIENT_COUNT;
    while (acknowledged.usages.length < targetCount)
      await Promise.race([completion, setTimeout(10)]);
  }

  /** Stops the clients, and expects each acknowledged write once and no inconsistency. */
  async function stopAndVerify() {
    isStopping = true;
    await completion;
    expect(await readStoredWrites(cluster.database)).toEqual({
      ledgerEntries: acknowledged.ledgerEntries.toSorted(),
      usages: acknowledged.usages.toSorted(),
    });
    const fileStore = await createDirectoryFileStore(cluster.settings.FILES_DIR);
    expect(await checkConsistency({ database: cluster.database, fileStore })).toEqual([]);
  }

  await waitForProgress();
  return { ...setup, waitForProgress, stopAndVerify, getRetryCount: () => retryCount };
}

async function arrangeCompany(cluster) {
  const setup = await createStockedJob(await createTestCompany(cluster), "90000000");
  const { company, admin, warehouse, job } = setup;
  const clients = [];
  while (clients.length < CLIENT_COUNT) {
    const equipment = await createEquipment(admin, { warehouseId: warehouse.id });
    clients.push({ worker: await company.addMember("worker"), equipment });
  }
  const memberIds = [setup.worker.id, ...clients.map(({ worker }) => worker.id)];
  await updateJob(admin, job, { memberIds });
  return { ...setup, clients, destination: await createWarehouse(admin, { name: "North Depot" }) };
}

/** The quantities contain `cycleNumber`, so each ledger entry identifies the write that made it. */
async function runCycle(setup, { worker, manager, equipment }, cycleNumber) {
  const { material, warehouse, destination } = setup;
  await pullMaterial(worker, setup, `${cycleNumber}.750`);
  await returnMaterial(worker, setup, `${cycleNumber}.125`);
  await transferStock(manager, warehouse, destination, [
    { materialId: material.id, quantity: `${cycleNumber}.500` },
  ]);
  const usage = await returnEquipment(worker, await assignEquipment(manager, worker, equipment));
  const ledgerEntries = [
    `pull -${cycleNumber}.750`,
    `return ${cycleNumber}.125`,
    `transfer_out -${cycleNumber}.500`,
    `transfer_in ${cycleNumber}.500`,
  ];
  return { ledgerEntries, usage };
}

async function readStoredWrites(database) {
  const entries = await database
    .selectFrom("ledgerEntries")
    .select(["type", "quantityChange"])
    .where("type", "<>", "opening")
    .execute();
  const usages = await database.selectFrom("equipmentUsages").select(["id", "state"]).execute();
  return {
    ledgerEntries: entries.map(({ type, quantityChange }) => `${type} ${quantityChange}`).sort(),
    usages: usages.map(({ id, state }) => `${id} ${state}`).sort(),
  };
}
