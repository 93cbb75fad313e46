import { randomUUID } from "node:crypto";

import { beforeAll, expect, test } from "vitest";

import { setUpTestServer } from "../support/test-server";
import { getRouteCases, ROUTE_TABLE } from "./cases/route-cases";
import { getValueAt, listInputFields, replaceValueAt } from "./support/input-fields";
import { readCompanyRows } from "./support/read-company-rows";
import { createRouteCompany } from "./support/route-company";
import { arrangeRequest, sendCaseRequest } from "./support/send-case-request";

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const ID_OR_LINK = new RegExp(`(^|/)${UUIDS.source}$`);
const READ_ROUTES = ROUTE_TABLE.filter(([, route]) => route.method === "GET");

const server = setUpTestServer();
let ownCompany;
let foreignCompany;

beforeAll(async () => {
  ownCompany = await createRouteCompany(server, "Summit");
  foreignCompany = await createRouteCompany(server, "Lakeshore");
});

test.each(ROUTE_TABLE)("%s cannot reach another company's records", async (_title, route) => {
  for (const routeCase of getRouteCases(route)) {
    const { caller, input } = await arrangeRequest(ownCompany, routeCase);
    const { input: foreignInput } = await arrangeRequest(foreignCompany, routeCase);
    const foreignRows = await readCompanyRows(server.database, foreignCompany.id);
    const sendInput = (...request) => sendCaseRequest(caller, route, ...request);

    const idPaths = listIdPaths(route, input);
    for (const path of idPaths)
      await expectTreatedAsMissing(sendInput, input, foreignInput, [path]);
    if (idPaths.length > 1) await expectTreatedAsMissing(sendInput, input, foreignInput, idPaths);
    if (route.access.level === "company") {
      const response = await sendInput(foreignInput, { companyId: foreignCompany.id });
      expect(response, "a foreign X-Company-Id").toMatchObject({ code: "forbidden" });
    }
    expect(await sendInput(input), "the control request").toMatchObject({ status: 200 });

    expect(await readCompanyRows(server.database, foreignCompany.id)).toEqual(foreignRows);
  }
});

// These run last, when the tests above have given the other company records of every kind.
test.each(READ_ROUTES)(
  "%s without filters shows nothing of another company",
  async (_title, route) => {
    for (const routeCase of getRouteCases(route)) {
      await arrangeRequest(foreignCompany, routeCase);
      const { caller, input } = await arrangeRequest(ownCompany, routeCase);
      const foreignText = (await readCompanyRows(server.database, foreignCompany.id)).join();

      const { status, text } = await sendCaseRequest(caller, route, removeIdFilters(route, input));

      expect(status).toBe(200);
      expect(text).not.toContain(foreignCompany.marker);
      expect((text.match(UUIDS) ?? []).filter((id) => foreignText.includes(id))).toEqual([]);
    }
  },
);

/** The declared id fields, which `input` must all set, and any link that ends in an id. */
function listIdPaths(route, input) {
  const idPaths = [];
  for (const { path, isId } of listInputFields(route)) {
    // A challenge id is a secret of one sign-in attempt, not the id of a company's record.
    if (path.includes("challengeId")) continue;
    const value = getValueAt(input, path);
    if (typeof value === "string" && ID_OR_LINK.test(value)) idPaths.push(path);
    else if (isId) throw new Error(`The route's case does not set ${path.join(".")}`);
  }
  return idPaths;
}

function removeIdFilters(route, input) {
  return listInputFields(route)
    .filter(({ path, isId }) => isId && path[0] === "query")
    .reduce((result, { path }) => replaceValueAt(result, path, undefined), input);
}

/** Foreign ids at `paths` get the response of ids that do not exist. Only a filter may succeed. */
async function expectTreatedAsMissing(sendInput, input, foreignInput, paths) {
  let inputWithForeignIds = input;
  let inputWithMissingIds = input;
  for (const path of paths) {
    const foreignValue = getValueAt(foreignInput, path);
    const missingValue = foreignValue.replace(UUIDS, randomUUID());
    inputWithForeignIds = replaceValueAt(inputWithForeignIds, path, foreignValue);
    inputWithMissingIds = replaceValueAt(inputWithMissingIds, path, missingValue);
  }
  const description = `foreign ${paths.map((path) => path.join(".")).join(", ")}`;
  const response = await sendInput(inputWithForeignIds);
  expect(response, description).toEqual(await sendInput(inputWithMissingIds));
  const isFilter = paths.every(([part]) => part === "query");
  expect(response.status, description).toBeOneOf(isFilter ? [200, 404] : [401, 403, 404, 409, 422]);
}
