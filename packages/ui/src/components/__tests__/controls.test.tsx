import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, StyleSheet } from "react-native";

import { Button } from "../button";
import { Dialog } from "../dialog";
import { SelectField } from "../select-field";
import { Sheet } from "../sheet";
import { StatTile } from "../stat-tile";
import { TextField } from "../text-field";
import { useToast } from "../toast";
import { UiProvider } from "../ui-provider";

const labels = { close: "Close", search: "Search", noResults: "No results" };
const options = ["ألواح عزل", ...Array.from({ length: 9 }, (_value, index) => `Nail ${index}`)].map(
  (label) => ({ label, value: label }),
);
let backListeners;

beforeEach(() => {
  jest.useFakeTimers();
  backListeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

describe("Button", () => {
  it.each([
    ["isUnavailable", 1],
    ["isDisabled", 0],
    ["isBusy", 0],
  ])("with %s reports %i of 1 presses", async (stateProp, expectedCount) => {
    const onPress = jest.fn();
    await renderWithProvider(<Button label="Pull" onPress={onPress} {...{ [stateProp]: true }} />);
    pressButton("Pull");
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});

describe.each([
  ["Dialog", Dialog],
  ["Sheet", Sheet],
])("%s", (_name, Overlay) => {
  function ExampleForm({ isBusy = false }) {
    const toast = useToast();
    const [isOpen, setIsOpen] = useState(true);
    const [notes, setNotes] = useState("");
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Overlay
          title="Pull material"
          isOpen={isOpen}
          isBusy={isBusy}
          onClose={() => setIsOpen(false)}
        >
          <SelectField label="Item" options={options} value="" onChange={jest.fn()} />
          <TextField label="Notes" value={notes} onChangeText={setNotes} />
          <Button label="Reset" onPress={() => setNotes("")} />
          <Button label="Save" onPress={() => toast.show({ message: "Offline" })} />
        </Overlay>
      </>
    );
  }

  it("closes on the back button", async () => {
    await renderWithProvider(<ExampleForm />);
    pressBackButton();
    expect(screen.queryByText("Pull material")).toBeNull();
  });

  it("stays open on the back button while busy", async () => {
    await renderWithProvider(<ExampleForm isBusy />);
    pressBackButton();
    expect(screen.getByText("Pull material")).toBeOnTheScreen();
  });

  it("closes only the topmost overlay on the back button", async () => {
    await renderWithProvider(<ExampleForm />);
    pressButton("Item");
    pressBackButton();
    expect(screen.queryByText("Nail 0")).toBeNull();
    expect(screen.getByText("Pull material")).toBeOnTheScreen();
  });

  it("hides the page from screen readers until it closes", async () => {
    await renderWithProvider(<ExampleForm />);
    expect(screen.queryByText("Open")).toBeNull();
    pressButton("Close");
    expect(screen.getByText("Open")).toBeOnTheScreen();
  });

  it("shows a toast above itself", async () => {
    await renderWithProvider(<ExampleForm />);
    pressButton("Save");
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it("replaces typed text when its owner changes the value", async () => {
    await renderWithProvider(<ExampleForm />);
    fireEvent.changeText(screen.getByLabelText("Notes"), "North slope");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("North slope");
    pressButton("Reset");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("");
  });
});

describe("SelectField", () => {
  it("finds an option whatever form of alef is typed", async () => {
    const onChange = jest.fn();
    await renderWithProvider(
      <SelectField label="Item" options={options} value="" onChange={onChange} />,
    );
    pressButton("Item");
    fireEvent.changeText(screen.getByLabelText("Search"), "الواح");
    fireEvent.press(screen.getByRole("radio"));
    expect(onChange).toHaveBeenCalledWith("ألواح عزل");
  });
});

describe("StatTile", () => {
  it("removes the fixed line height from a figure that shrinks to fit", async () => {
    await renderWithProvider(<StatTile label="Cost" value="$48,213.50" icon="dollar-sign" />);
    const style = StyleSheet.flatten(screen.getByText("$48,213.50").props.style);
    expect(style).toHaveProperty("lineHeight", undefined);
  });
});

describe("UiProvider", () => {
  it("mirrors the layout while I18nManager is left to right", async () => {
    await renderWithProvider(<Button label="Pull" onPress={jest.fn()} />, "rtl");
    expect(screen.root).toHaveStyle({ direction: "rtl" });
  });
});

async function renderWithProvider(element, direction = "ltr") {
  render(
    <UiProvider theme="light" direction={direction} labels={labels}>
      {element}
    </UiProvider>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function pressBackButton() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
}
