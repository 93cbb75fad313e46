import AxeBuilder from "@axe-core/playwright";

const BLOCKING_IMPACTS = ["serious", "critical"];
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  "a, button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";

/** Describes each serious or critical axe finding. `ruleIds` defaults to all of axe's rules. */
export async function findAxeViolations(page, ruleIds = undefined) {
  // By default every analysis injects axe again, which takes longer than running its rules.
  const isInjected = await page.evaluate(() => "axe" in window);
  const axeSource = isInjected ? "/* Already injected. */" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ["violations"], runOnly: ruleIds })
    // The app has no frames, so axe does not need a second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Describes each visible control that is under 48 points wide or high. */
export function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest("[aria-hidden=true], [inert]"))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Lists each text that crosses a side of the window, outside rows that scroll sideways. */
export function findOverflowingTexts(page) {
  return page
    .getByText(/\S/)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) => !element.closest("[aria-hidden=true], [role=tablist], [role=radiogroup]"),
        )
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .map((element) => element.textContent),
    );
}

/** Lists each text that is cut short by an ellipsis or a line limit. */
export function findTruncatedTexts(page) {
  return page
    .getByText(/\p{L}|\p{N}/u)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest("[aria-hidden=true]"))
        .filter((element) => getComputedStyle(element).overflow !== "visible")
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight,
        )
        .map((element) => element.textContent),
    );
}
