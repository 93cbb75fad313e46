import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { MAX_CHECKLIST_ITEM_COUNT } from "@ridgeboard/domain/qc/qc-schemas";
import { STARTER_CHECKLISTS } from "@ridgeboard/locales/starter-checklists";
import {
  archiveChecklistItem,
  createChecklist,
  listChecklistTitles,
  updateChecklistItem,
} from "@ridgeboard/test/support/qc-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

async function setUpChecklist(titles = ["Deck", "Flashing", "Gutters"]) {
  const company = await createTestCompany(server);
  return { company, admin: company.admin, items: await createChecklist(company.admin, titles) };
}

function addStarterItems(admin, locale) {
  return admin.call(checklistRoutes.addStarterItems, { body: { locale } });
}

test.each(["en", "ar"])("the starter list fills an empty checklist in %s", async (locale) => {
  const { admin } = await setUpChecklist([]);

  await addStarterItems(admin, locale);

  expect(await listChecklistTitles(admin)).toEqual(STARTER_CHECKLISTS[locale]);
});

test("concurrent requests add the starter list once", async () => {
  const { admin } = await setUpChecklist([]);

  await Promise.allSettled([addStarterItems(admin, "en"), addStarterItems(admin, "en")]);

  expect(await listChecklistTitles(admin)).toEqual(STARTER_CHECKLISTS.en);
});

test("a renamed item keeps its index", async () => {
  const { admin, items } = await setUpChecklist();

  await updateChecklistItem(admin, items[1], { title: "Valleys" });

  expect(await listChecklistTitles(admin)).toEqual(["Deck", "Valleys", "Gutters"]);
});

test.each([
  [2, 0, ["Gutters", "Deck", "Flashing"]],
  [0, 1, ["Flashing", "Deck", "Gutters"]],
  [0, 99, ["Flashing", "Gutters", "Deck"]],
])("the item at index %i moves to index %i", async (oldIndex, index, expectedTitles) => {
  const { admin, items } = await setUpChecklist();

  await updateChecklistItem(admin, items[oldIndex], { index });

  expect(await listChecklistTitles(admin)).toEqual(expectedTitles);
});

test("an item added after a removal is last", async () => {
  const { admin, items } = await setUpChecklist();

  await archiveChecklistItem(admin, items[0]);
  await createChecklist(admin, ["Vents"]);

  expect(await listChecklistTitles(admin)).toEqual(["Flashing", "Gutters", "Vents"]);
});

test("a full checklist refuses another item", async () => {
  const titles = Array.from({ length: MAX_CHECKLIST_ITEM_COUNT }, (_, index) => `Item ${index}`);
  const { admin } = await setUpChecklist(titles);

  await expect(createChecklist(admin, ["Vents"])).rejects.toMatchObject({ code: "checklist_full" });
});

test("an inspector cannot change the checklist", async () => {
  const { company, items } = await setUpChecklist();
  const inspector = await company.addMember("qc");

  const attempts = await Promise.allSettled([
    addStarterItems(inspector, "en"),
    createChecklist(inspector, ["Vents"]),
    updateChecklistItem(inspector, items[0], { title: "Vents" }),
    archiveChecklistItem(inspector, items[0]),
  ]);

  expect(attempts.map(({ reason }) => reason?.status)).toEqual([403, 403, 403, 403]);
});

test("another company's items can be neither read nor changed", async () => {
  const { items } = await setUpChecklist();
  const { admin } = await setUpChecklist([]);

  expect(await listChecklistTitles(admin)).toEqual([]);
  await expect(updateChecklistItem(admin, items[0], { title: "Vents" })).rejects.toMatchObject({
    status: 404,
  });
  await expect(archiveChecklistItem(admin, items[0])).rejects.toMatchObject({ status: 404 });
});
