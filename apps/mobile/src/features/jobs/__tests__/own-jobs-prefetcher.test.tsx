import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import {
  buildLine,
  createStockedJob,
  replacePlan,
} from "@ridgeboard/test/support/movement-fixtures";
import { act, screen } from "@testing-library/react-native";

const CACHE_WRITE_DELAY_MS = 2_000;
let server, target, app;

beforeEach(async () => {
  server = createFakeServer();
  target = await createStockedJob(createFakeCompany(server));
  app = await renderApp(server, { member: target.worker });
  await advanceTime(CACHE_WRITE_DELAY_MS);
});

async function refreshJobs() {
  await act(() => app.services.invalidateTopics(["jobs"]));
  await advanceTime(CACHE_WRITE_DELAY_MS);
}

test("a plan that is added to an unopened job shows offline", async () => {
  const { admin, job, material, warehouse } = target;
  await replacePlan(admin, job, [buildLine(material, warehouse, "40")]);
  await refreshJobs();

  app.unmount();
  server.network.setOffline(true);
  await renderApp(server, { url: `/jobs/${job.id}` });

  expect(await screen.findByRole("button", { name: "Load the truck" })).toBeOnTheScreen();
});

test("an unchanged job is not fetched again", async () => {
  app.unmount();
  app = await renderApp(server);

  await refreshJobs();

  expect(server.network.getRequests(movementRoutes.getJobMaterials)).toHaveLength(1);
});
