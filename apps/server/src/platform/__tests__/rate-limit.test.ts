import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { consumeRateLimit } from "../rate-limit";

const server = setUpTestServer();
const limit = { name: "test", maxCount: 3, windowSeconds: 60 };

async function countAcceptedEvents(subject, eventCount) {
  const results = await Promise.allSettled(
    Array.from({ length: eventCount }, () => consumeRateLimit(server.database, limit, subject)),
  );
  return results.filter(({ status }) => status === "fulfilled").length;
}

test("accepts exactly maxCount of many concurrent events", async () => {
  expect(await countAcceptedEvents("concurrent", 20)).toBe(3);
});

test("counts each subject separately", async () => {
  await countAcceptedEvents("first", 4);

  expect(await countAcceptedEvents("second", 4)).toBe(3);
});

test("starts a new window once the previous one has expired", async () => {
  await countAcceptedEvents("expired", 4);
  await sql`update rate_counters set expires_at = now()`.execute(server.database);

  expect(await countAcceptedEvents("expired", 4)).toBe(3);
});
