import { setImmediate } from "node:timers/promises";

import { ACCOUNT_ACCESS } from "@ridgeboard/domain/api/access";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { describe, expect, test } from "vitest";

import { createBatcher } from "../create-batcher";
import { authenticateRequest } from "../http/authenticate";

test("items share a batch only when canShareBatch allows it", async () => {
  const getBatchOf = createBatcher({
    canShareBatch: (first, second) => first % 2 === second % 2,
    executeBatch: async (items) => items.map(() => items),
  });

  expect(await Promise.all([1, 2, 3].map(getBatchOf))).toEqual([[1, 3], [2], [1, 3]]);
});

test("a failed batch rejects each of its items", async () => {
  const execute = createBatcher({
    canShareBatch: () => true,
    executeBatch: () => Promise.reject(new Error("Connection terminated")),
  });

  const results = await Promise.allSettled([1, 2].map(execute));

  expect(results.map((result) => result.status)).toEqual(["rejected", "rejected"]);
});

test("blocked batches do not block later items", async () => {
  const execute = createBatcher({
    canShareBatch: () => false,
    executeBatch: async (items) => (items[0] === "blocked" ? new Promise(() => {}) : items),
  });
  for (let index = 0; index < 5; index++) void execute("blocked");
  await setImmediate();

  expect(await execute("later")).toBe("later");
});

describe("batched authentication", () => {
  const server = setUpTestServer();

  test("an invalid token does not shift the other tokens' users", async () => {
    const [first, second] = [await createTestUser(server), await createTestUser(server)];
    const tokens = [first.accessToken, "invalid", second.accessToken];

    const results = await Promise.allSettled(
      tokens.map((token) =>
        authenticateRequest(server.database, ACCOUNT_ACCESS, { authorization: `Bearer ${token}` }),
      ),
    );

    expect(results).toMatchObject([
      { value: { userId: first.id } },
      { reason: { code: "unauthenticated" } },
      { value: { userId: second.id } },
    ]);
  });
});
