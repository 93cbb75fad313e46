import { buildMaterialFormValues, buildUpdateBody } from "../material-form";

const initialValues = buildMaterialFormValues(
  [
    { id: "yard", name: "Main Yard" },
    { id: "truck", name: "Truck 7" },
  ],
  {
    name: "Felt",
    sku: "F-15",
    unit: "roll",
    unitPrice: "24.00",
    stock: [{ warehouseId: "yard", quantity: "100", minimumQuantity: "10" }],
  },
);

function buildBodyAfterYardEdit(changes) {
  const [yard, truck] = initialValues.stock;
  return buildUpdateBody(
    { ...initialValues, stock: [{ ...yard, ...changes }, truck] },
    initialValues,
  );
}

test("a rename sends no other field and no figure", () => {
  expect(buildUpdateBody({ ...initialValues, name: "Felt 15 lb" }, initialValues)).toEqual({
    name: "Felt 15 lb",
    stock: [{ warehouseId: "yard" }, { warehouseId: "truck" }],
  });
});

test("a changed quantity is sent with the figure that the user saw", () => {
  expect(buildBodyAfterYardEdit({ quantity: "90" }).stock).toEqual([
    { warehouseId: "yard", quantity: "90", expectedQuantity: "100" },
    { warehouseId: "truck" },
  ]);
});

test("a cleared quantity is left for validation to reject, not read as zero", () => {
  expect(buildBodyAfterYardEdit({ quantity: "" }).stock[0].quantity).toBe("");
});

test("a cleared minimum removes the minimum", () => {
  expect(buildBodyAfterYardEdit({ minimumQuantity: "" }).stock[0].minimumQuantity).toBe("0");
});
