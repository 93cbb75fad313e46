import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createStockedMaterial, getStock } from "@ridgeboard/test/support/inventory-fixtures";
import { createJob, startJob, updateJob } from "@ridgeboard/test/support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  getJobMaterials,
  pullMaterial,
  replacePlan,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { fireEvent, screen } from "@testing-library/react-native";

let server, target, admin, worker, job, material, warehouse;

beforeEach(async () => {
  server = createFakeServer();
  target = await createStockedJob(createFakeCompany(server), "100");
  ({ admin, worker, job, material, warehouse } = target);
  await replacePlan(admin, job, [buildLine(material, warehouse, "40")]);
});

/** Presses the topmost button with this name, and waits for its requests and refetches. */
async function pressTopmostButton(name) {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
  await advanceTime(100);
}

async function replaceQuantity(currentText, newText) {
  fireEvent.changeText(await screen.findByDisplayValue(currentText), newText);
}

test("an inspector sees the lines without their actions", async () => {
  await pullMaterial(worker, target, "45");
  await renderApp(server, { member: target.company.addMember("qc"), url: `/jobs/${job.id}` });

  await screen.findByText("5 m² over plan");

  expect(screen.queryByRole("button", { name: /Pull|Return|Load|plan/ })).toBeNull();
});

test("Pull material starts in the warehouse that the job already draws on", async () => {
  const emptyWarehouse = await createWarehouse(admin, { name: "Annex" });
  await updateJob(admin, job, { warehouseIds: [emptyWarehouse.id, warehouse.id] });
  await renderApp(server, { member: worker, url: `/jobs/${job.id}` });

  await pressTopmostButton("Pull material");

  expect(await screen.findByRole("radio", { name: warehouse.name })).toBeChecked();
});

describe("Load the truck", () => {
  async function openLoadScreen() {
    await renderApp(server, { member: worker, url: `/jobs/${job.id}/load` });
    await screen.findByDisplayValue("40");
  }

  test("does not double a plan that a teammate has just loaded", async () => {
    await openLoadScreen();
    await pullMaterial(admin, target, "40");

    await pressTopmostButton("Load 1 item");

    expect(await screen.findByText("Nothing waiting to be loaded")).toBeOnTheScreen();
    expect(screen.getByText(/Your load wasn't saved/)).toBeOnTheScreen();
    expect(await getStock(admin, material)).toBe("60");
  });

  test("keeps an edited line when a teammate loads another", async () => {
    const nails = await createStockedMaterial(admin, warehouse, "9", { name: "Nails" });
    await replacePlan(admin, job, [
      buildLine(material, warehouse, "40"),
      buildLine(nails, warehouse, "3"),
    ]);
    await openLoadScreen();
    await replaceQuantity("40", "25");
    await pullMaterial(admin, { ...target, material: nails }, "3");

    await pressTopmostButton("Load 2 items");
    await pressTopmostButton("Update list");
    await pressTopmostButton("Load 1 item");

    expect(await getStock(admin, material)).toBe("75");
    expect(await getStock(admin, nails)).toBe("6");
  });

  test("offers what there is after another job has taken the stock", async () => {
    await openLoadScreen();
    const otherJob = await createJob(admin, { warehouseIds: [warehouse.id] });
    await pullMaterial(admin, { ...target, job: otherJob }, "70");

    await pressTopmostButton("Load 1 item");
    await pressTopmostButton("Take what there is");
    await pressTopmostButton("Load 1 item");

    expect((await getJobMaterials(admin, job)).items).toMatchObject([{ netQuantity: "30" }]);
  });

  test("loads once when a dropped reply is retried", async () => {
    await openLoadScreen();
    server.network.dropNextReply(movementRoutes.createLoad);

    await pressTopmostButton("Load 1 item");
    await pressTopmostButton("Retry");

    expect(await screen.findByText("Loaded 1 item")).toBeOnTheScreen();
    expect(await getStock(admin, material)).toBe("60");
  });
});

test("a plan conflict keeps what was typed", async () => {
  await renderApp(server, { member: admin, url: `/jobs/${job.id}/plan` });
  await replaceQuantity("40", "55");
  await replacePlan(admin, job, [buildLine(material, warehouse, "10")]);

  await pressTopmostButton("Save plan");
  await pressTopmostButton("Keep mine");
  await pressTopmostButton("Save plan");

  expect((await getJobMaterials(admin, job)).items).toMatchObject([{ plannedQuantity: "55" }]);
});

test("typed leftovers survive a teammate's return", async () => {
  await startJob(worker, job);
  await pullMaterial(worker, target, "40");
  await renderApp(server, { member: worker, url: `/jobs/${job.id}` });
  await pressTopmostButton("Send to QC");
  await replaceQuantity("0", "7");
  await returnMaterial(admin, target, "10");

  await pressTopmostButton("Send to QC");
  await pressTopmostButton("Update list");
  await pressTopmostButton("Send to QC");

  expect(await getStock(admin, material)).toBe("77");
});
