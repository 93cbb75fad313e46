import { beforeEach, describe, expect } from "vitest";

import { createFakeCompany } from "../fake/fake-company";
import { createFakeServer } from "../fake/fake-server";
import { createTestCompany } from "../support/test-company";
import { setUpTestServer } from "../support/test-server";

const IMPLEMENTATIONS = [
  ["the server", setUpTestServer, createTestCompany],
  ["the fake", setUpFakeServer, createFakeCompany],
];

/**
 * Runs the tests of `defineTests` against the server and against the in-memory fake. Each test's
 * context has `server`, a new `company`, its `admin`, and `createCompany()`.
 */
export function describeContract(title, defineTests) {
  describe.each(IMPLEMENTATIONS)(`${title} on %s`, (_name, setUpServer, createCompany) => {
    const server = setUpServer();
    beforeEach(async (context) => {
      const company = await createCompany(server);
      Object.assign(context, {
        server,
        company,
        admin: company.admin,
        createCompany: () => createCompany(server),
      });
    });
    defineTests();
  });
}

export function expectRefusal(request, status, code) {
  return expect(request).rejects.toMatchObject({ status, code });
}

export function expectFieldError(request, status, fieldPath, code) {
  return expect(request).rejects.toMatchObject({ status, fields: { [fieldPath]: { code } } });
}

function setUpFakeServer() {
  const server = createFakeServer();
  const takeCode = (email) => server.database.select("challenges", { email }).at(-1).code;
  return { ...server, inbox: { takeCode } };
}
