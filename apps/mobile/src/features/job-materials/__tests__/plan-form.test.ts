import { copyJobLines } from "../plan-form";

const warehouses = [{ id: "yard", name: "Main Yard" }];

function createJobLine(fields) {
  return {
    materialId: "shingles",
    warehouseId: "yard",
    netQuantity: "0",
    plannedQuantity: null,
    ...fields,
  };
}

test("copies only the plan of a job that has one", () => {
  const sourceLines = [
    createJobLine({ plannedQuantity: "60", netQuantity: "53" }),
    createJobLine({ materialId: "nails", netQuantity: "2" }),
  ];

  expect(copyJobLines(sourceLines, warehouses)).toMatchObject([{ quantity: "60" }]);
});

test("copies what a job without a plan used", () => {
  const sourceLines = [
    createJobLine({ netQuantity: "53" }),
    createJobLine({ materialId: "nails" }),
  ];

  expect(copyJobLines(sourceLines, warehouses)).toMatchObject([{ quantity: "53" }]);
});

test("adds up lines that move to the same warehouse", () => {
  const sourceLines = [
    createJobLine({ plannedQuantity: "0.1" }),
    createJobLine({ plannedQuantity: "0.2", warehouseId: "depot" }),
  ];

  expect(copyJobLines(sourceLines, warehouses)).toMatchObject([
    { warehouseId: "yard", quantity: "0.3" },
  ]);
});
