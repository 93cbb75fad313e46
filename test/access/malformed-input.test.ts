import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { setUpTestServer } from "../support/test-server";
import { getRouteCases, ROUTE_TABLE } from "./cases/route-cases";
import { listInputFields, replaceValueAt } from "./support/input-fields";
import {
  MALFORMED_BODIES,
  MALFORMED_QUERY_STRINGS,
  MALFORMED_VALUES,
} from "./support/malformed-values";
import { createRouteCompany } from "./support/route-company";
import { arrangeRequest, sendCaseRequest } from "./support/send-case-request";

/** TEST_SEED selects which of a route's pairs of field and value are sent. */
const MAX_MUTATION_COUNT = 30;

const server = setUpTestServer();
let company;

beforeAll(async () => {
  company = await createRouteCompany(server, "Summit");
});

// A 429 would keep later requests from reaching their handler.
beforeEach(() => server.database.deleteFrom("rateCounters").execute());

function sampleMutations(route) {
  const mutations = listInputFields(route).flatMap(({ path }) =>
    MALFORMED_VALUES.map((value) => ({
      path,
      // A URL cannot encode an unpaired surrogate.
      value: path[0] === "params" ? String(value).toWellFormed() : value,
    })),
  );
  const count = Math.min(mutations.length, MAX_MUTATION_COUNT);
  return fc.sample(fc.shuffledSubarray(mutations, { minLength: count, maxLength: count }), {
    numRuns: 1,
    unbiased: true,
  })[0];
}

/** `fetch` functions that each replace the query string or the body of a valid request. */
function listCorruptingFetches({ method }) {
  const queryFetches = MALFORMED_QUERY_STRINGS.map(
    (queryString) => (url, init) => fetch(url.split("?")[0] + queryString, init),
  );
  const bodyFetches = MALFORMED_BODIES.map(
    ([contentType, body]) =>
      (url, init) =>
        fetch(url, { ...init, body, headers: { ...init.headers, "Content-Type": contentType } }),
  );
  return method === "GET" ? queryFetches : bodyFetches;
}

/** Sends each variant with `sendVariant(request, variant)`, and resolves with the server errors. */
async function collectServerErrors(route, variants, sendVariant) {
  const serverErrors = [];
  for (const routeCase of getRouteCases(route)) {
    let request;
    for (const [index, variant] of variants.entries()) {
      request ??= await arrangeRequest(company, routeCase);
      const { status } = await sendVariant(request, variant);
      if (status >= 500) serverErrors.push({ status, index, variant });
      // An accepted write may have used up its records.
      if (status === 200 && route.method !== "GET") request = undefined;
    }
  }
  return serverErrors;
}

describe.each(ROUTE_TABLE)("%s", (_title, route) => {
  test("gives no 5xx for a malformed field", async () => {
    const serverErrors = await collectServerErrors(
      route,
      sampleMutations(route),
      ({ caller, input }, { path, value }) =>
        sendCaseRequest(caller, route, replaceValueAt(input, path, value), {
          idempotencyKey: randomUUID(),
        }),
    );
    expect(serverErrors).toEqual([]);
  });

  test("gives no 5xx for a malformed body or query string", async () => {
    const serverErrors = await collectServerErrors(
      route,
      listCorruptingFetches(route),
      ({ caller, input }, fetch) => sendCaseRequest(caller, route, input, { fetch }),
    );
    expect(serverErrors).toEqual([]);
  });
});
