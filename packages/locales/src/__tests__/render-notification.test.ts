import { NOTIFICATION_EVENT_NAMES } from "@ridgeboard/domain/notifications/notification-events";
import { expect, test } from "vitest";

import { renderNotification } from "../render-notification";

const PAYLOAD = {
  targetName: "Hot air welder",
  actorName: "Dana",
  expectedReturn: "2027-03-01",
  warehouseName: "Main Yard",
  quantity: "2.5",
  unit: "roll",
};

function renderBody(event, locale, fields = {}) {
  return renderNotification({ event, payload: { ...PAYLOAD, ...fields } }, locale).body;
}

test.each(NOTIFICATION_EVENT_NAMES)("%s has no raw placeholder, key or date", (event) => {
  for (const locale of ["en", "ar"]) expect(renderBody(event, locale)).not.toMatch(/\{\{|_|2027-/);
});

test("a rejection quotes the inspector's notes literally", () => {
  const notes = "Reseal <3/4> {{date}} $t(notifications.title)";

  expect(renderBody("qc_rejected", "en", { notes })).toBe(
    `Dana rejected the job in QC.\n“${notes}”`,
  );
});
