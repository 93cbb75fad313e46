import { createAppWrapper, createTestServices } from "@ridgeboard/test/app/render-app";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { NumberField } from "../number-field";

const onChange = jest.fn();

function QuantityField() {
  const [value, setValue] = useState("");

  function handleChange(nextValue) {
    onChange(nextValue);
    setValue(nextValue);
  }

  return (
    <NumberField
      label="Quantity"
      unit="bundle"
      hasStepper
      stepperMaximum="2.5"
      value={value}
      onChange={handleChange}
    />
  );
}

beforeEach(async () => {
  const services = await createTestServices(createFakeServer());
  render(<QuantityField />, { wrapper: createAppWrapper(services) });
  await screen.findByLabelText("Quantity");
});

const typeText = (text) => fireEvent.changeText(screen.getByLabelText("Quantity"), text);
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

test.each(["2,5", "2.50", "٢٫٥"])("%s means 2.5 and stays as typed", (text) => {
  typeText(text);

  expect(onChange).toHaveBeenLastCalledWith("2.5");
  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue(text);
});

test.each([
  ["1", "bundle"],
  ["60", "bundles"],
  ["abc", "bundle"],
])("the unit after %s is %s", (text, expected) => {
  typeText(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("12,000 becomes a number only once the user chooses a reading", () => {
  typeText("12,000");
  expect(onChange).toHaveBeenLastCalledWith("12,000");

  pressButton("12000");

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("12000");
});

test.each([
  ["0.1", "Increase", "1.1"],
  ["2", "Increase", "2.5"],
  ["0.5", "Decrease", "0"],
])("%s then %s gives %s", (text, buttonName, expected) => {
  typeText(text);

  pressButton(buttonName);

  expect(onChange).toHaveBeenLastCalledWith(expected);
});
