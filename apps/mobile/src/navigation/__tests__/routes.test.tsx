import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import path from "node:path";

import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { screen } from "@testing-library/react-native";

import { CrashScreen } from "../crash-screen";
import { getRouteAccess } from "../route-decision";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [{ granted: true }],
}));

/** The URL pattern of each screen file, such as "jobs/[id]/edit". The root only redirects. */
const URL_PATTERNS = readdirSync(path.resolve(__dirname, "../../../app"), { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx") && file !== "index.tsx")
  .map((file) => file.replace("(tabs)/", "").replace(/(\/index)?\.tsx$/, ""));

let server, admin, recordIds;

beforeEach(async () => {
  jest.spyOn(console, "error");
  server = createFakeServer();
  const target = await createStockedJob(createFakeCompany(server));
  admin = target.admin;
  await pullMaterial(target.worker, target, "40");
  const equipment = await admin.call(equipmentRoutes.createEquipment, {
    body: { name: "Welder", serial: "HW-1", condition: "good", warehouseId: target.warehouse.id },
  });
  recordIds = {
    jobs: target.job.id,
    inventory: target.material.id,
    equipment: equipment.id,
    people: target.worker.id,
    roles: target.worker.roleId,
  };
});

test.each(URL_PATTERNS)("/%s renders", async (pattern) => {
  const url = `/${pattern}`.replace(
    /(\w+)\/\[\w+\]/,
    (_match, section) => `${section}/${recordIds[section] ?? randomUUID()}`,
  );
  const member = getRouteAccess(pattern) === "guest" ? undefined : admin;

  // The code screens redirect without a challenge.
  const app = await renderApp(server, { member, url: `${url}?challengeId=${randomUUID()}` });
  await advanceTime(100);

  expect(app.getPathname()).toBe(url);
  expect(screen.UNSAFE_queryAllByType(CrashScreen).length).toBe(0);
  expect(console.error).not.toHaveBeenCalled();
});
