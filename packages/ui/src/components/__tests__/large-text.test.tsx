import { render, renderHook, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { FontScaleContext, useIsWide } from "../../theme/layout";
import { StepTrack } from "../step-track";
import { Text } from "../text";

const STEPS = ["Details", "Warehouses", "Team"];

test.each([
  { fontScale: 1, expectedLineLimit: 2 },
  { fontScale: 2, expectedLineLimit: undefined },
])(
  "at font scale $fontScale the line limit is $expectedLineLimit",
  ({ fontScale, expectedLineLimit }) => {
    renderAtFontScale(fontScale, <Text numberOfLines={2}>Ridge vent</Text>);
    expect(screen.getByText("Ridge vent").props.numberOfLines).toBe(expectedLineLimit);
  },
);

test("a large text that shrinks to fit keeps its line limit", () => {
  renderAtFontScale(
    2,
    <Text adjustsFontSizeToFit numberOfLines={1}>
      $500.00
    </Text>,
  );
  expect(screen.getByText("$500.00")).toHaveProp("numberOfLines", 1);
});

test("a heading grows at half the rate of other text", () => {
  renderAtFontScale(2, <Text variant="heading">Barn roof</Text>);
  expect(screen.getByText("Barn roof")).toHaveProp("maxFontSizeMultiplier", 1.5);
});

test("with large text a step track shows only the current step's name", () => {
  renderAtFontScale(2, <StepTrack label="Steps" steps={STEPS} currentIndex={0} />);
  const names = screen.getAllByText(/^[A-Z]/, { includeHiddenElements: true });
  expect(names.map(({ props }) => props.children)).toEqual(["Details"]);
});

test("with large text a step track still names every step for screen readers", () => {
  renderAtFontScale(2, <StepTrack label="Steps" steps={STEPS} currentIndex={0} />);
  expect(screen.getByRole("listitem", { name: "Team" })).toBeOnTheScreen();
});

test.each([
  { fontScale: 1.25, isWide: true },
  { fontScale: 2, isWide: false },
])("at 1280 points and font scale $fontScale, isWide is $isWide", ({ fontScale, isWide }) => {
  const getDimensions = jest.spyOn(Dimensions, "get").mockReturnValue({ width: 1280 });
  const { result } = renderHook(useIsWide, {
    wrapper: (props) => <FontScaleContext value={fontScale} {...props} />,
  });
  getDimensions.mockRestore();
  expect(result.current).toBe(isWide);
});

function renderAtFontScale(fontScale, element) {
  render(<FontScaleContext value={fontScale}>{element}</FontScaleContext>);
}
