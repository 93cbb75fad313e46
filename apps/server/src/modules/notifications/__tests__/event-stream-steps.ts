import { openEventStream } from "@ridgeboard/test/support/notification-fixtures";
import { expect } from "vitest";

/** Opens the stream after the bus has delivered the changes that arranged the test. */
export async function openIdleStream(server, member, options?) {
  const { changeBus } = server.services;
  await new Promise((resolve) => {
    changeBus.on("change", function resolveOnMarker({ topics }) {
      if (topics.length === 0) resolve(changeBus.off("change", resolveOnMarker));
    });
    changeBus.publish({ topics: [] });
  });
  return { ...(await openEventStream(member, options)), userId: member.id };
}

/** Changes arrive in order, so a marker change proves that all earlier ones were delivered. */
export async function takeTopics(server, { topics, userId }) {
  server.services.changeBus.publish({ topics: ["account"], userId });
  await expect.poll(() => topics).toContain("account");
  return [...new Set(topics.splice(0))].filter((topic) => topic !== "account").sort();
}
