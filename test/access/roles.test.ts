import { beforeAll, expect, test } from "vitest";

import { setUpTestServer } from "../support/test-server";
import { getRouteCases, ROUTE_TABLE } from "./cases/route-cases";
import { createRouteCompany, PUBLIC } from "./support/route-company";
import { arrangeRequest, sendCaseRequest } from "./support/send-case-request";

const server = setUpTestServer();
let company;

beforeAll(async () => {
  company = await createRouteCompany(server, "Summit");
});

/** A record that the caller may not see is a 404. */
function getExpectedStatuses({ allowedCallers }, callerName) {
  if (allowedCallers.includes(callerName)) return [200];
  return callerName === "signedOut" ? [401] : [403, 404];
}

test.each(ROUTE_TABLE)("%s admits exactly the expected callers", async (_title, route) => {
  for (const routeCase of getRouteCases(route)) {
    for (const callerName of PUBLIC) {
      const { caller, input } = await arrangeRequest(company, routeCase, callerName);
      const { status, code = "success" } = await sendCaseRequest(caller, route, input);
      expect
        .soft(status, `${callerName} got ${code}`)
        .toBeOneOf(getExpectedStatuses(routeCase, callerName));
    }
  }
});
