import { getTranslator } from "@ridgeboard/locales/create-i18n";

import { sortRoles } from "../sort-roles";

const roles = [
  { kind: "admin", name: "Admin", memberCount: 2 },
  { kind: "worker", name: "Worker", memberCount: 10 },
  { kind: "warehouse_manager", name: "Warehouse manager", memberCount: 1 },
];

function listSortedKinds(locale, sort, order) {
  return sortRoles(getTranslator(locale), roles, { sort, order }).map(({ kind }) => kind);
}

test("roles keep the server's order by default", () => {
  expect(listSortedKinds("en", "kind", "asc")).toEqual(["admin", "worker", "warehouse_manager"]);
});

test("built-in roles sort by their translated names", () => {
  expect(listSortedKinds("ar", "name", "asc")).toEqual(["warehouse_manager", "worker", "admin"]);
});

test("roles sort by member count in descending order", () => {
  expect(listSortedKinds("en", "memberCount", "desc")).toEqual([
    "worker",
    "admin",
    "warehouse_manager",
  ]);
});
