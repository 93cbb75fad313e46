import { buildEmptyValues, buildJobFields, rebaseValues } from "../job-form";

const base = { ...buildEmptyValues("2027-03-01", []), title: "Porch", memberIds: ["ana", "ben"] };
const NORTH = { id: "north", name: "North Yard" };
const SOUTH = { id: "south", name: "South Depot" };

test("a reload keeps the user's value of a field that both people changed", () => {
  const values = rebaseValues(base, { ...base, title: "Mine" }, { ...base, title: "Theirs" });

  expect(values.title).toBe("Mine");
});

test("a reload keeps both people's additions to and removals from the team", () => {
  const edited = { ...base, memberIds: ["ben", "cy"] };
  const latest = { ...base, memberIds: ["ana", "di"] };

  expect(rebaseValues(base, edited, latest).memberIds).toEqual(["di", "cy"]);
});

test("a single warehouse is already selected", () => {
  expect(buildJobFields(base, [NORTH]).warehouseIds).toEqual(["north"]);
});

test("a warehouse that was archived after the draft was saved is not sent", () => {
  const values = { ...base, warehouseIds: ["archived", "south"] };

  expect(buildJobFields(values, [NORTH, SOUTH]).warehouseIds).toEqual(["south"]);
});
