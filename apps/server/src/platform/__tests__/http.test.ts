import { systemRoutes } from "@ridgeboard/domain/api/system-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { createTestClient } from "@ridgeboard/test/support/test-client";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import Fastify from "fastify";
import { expect, test } from "vitest";

import { SERVER_MODULES } from "../../modules";
import { configureEndpoints } from "../http/register-endpoint";

const server = setUpTestServer();

test("an API route without an access rule fails at start-up", () => {
  const app = Fastify();
  configureEndpoints(app);

  expect(() => app.get("/api/unguarded", async () => ({}))).toThrow("declares no access rule");
});

test("the OpenAPI document describes every route", async () => {
  const { paths } = await createTestClient(server).call(systemRoutes.getOpenApiDocument);

  for (const { route } of SERVER_MODULES.flatMap((module) => module.endpoints)) {
    const operations = paths[route.path.replace(/:(\w+)/g, "{$1}")];
    expect(operations?.[route.method.toLowerCase()]?.summary, route.path).toBe(route.summary);
  }
});

test("malformed JSON is a 400", async () => {
  const { admin } = await createTestCompany(server);
  const options = { headers: { "Content-Type": "application/json" }, formData: '{"name":' };

  await expect(admin.call(warehouseRoutes.createWarehouse, {}, options)).rejects.toMatchObject({
    code: "malformed_request",
  });
});

test("a JSON content type without a body is accepted", async () => {
  const { admin } = await createTestCompany(server);
  const { id } = await createWarehouse(admin);
  const options = { headers: { "Content-Type": "application/json" } };

  const response = await admin.fetch(warehouseRoutes.archiveWarehouse, { params: { id } }, options);

  expect(response.status).toBe(200);
});

test("a malformed id in the path is a 404", async () => {
  const { admin } = await createTestCompany(server);

  const response = await admin.fetch(warehouseRoutes.archiveWarehouse, { params: { id: "7" } });

  expect(response.status).toBe(404);
});

test("a committed write reaches the change bus", async () => {
  const company = await createTestCompany(server);
  const changes = [];
  server.services.changeBus.on("change", (change) => changes.push(change));

  await createWarehouse(company.admin);

  await expect.poll(() => changes.map((change) => change.companyId)).toContain(company.id);
});
