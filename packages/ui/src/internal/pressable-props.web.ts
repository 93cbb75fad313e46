import type { ComponentProps, KeyboardEvent } from "react";

const SPACE_ACTIVATED_ROLES = ["checkbox", "radio", "switch", "tab"];

export function getPlatformProps(isAnnouncedDisabled: boolean): ComponentProps<"div"> {
  return {
    // React Native Web maps the aria-disabled prop to `disabled`, which blocks clicks and focus.
    ref: (element) => {
      if (element !== null) element.ariaDisabled = isAnnouncedDisabled ? "true" : null;
    },
    onKeyDown: activateOnSpace,
  };
}

/** React Native Web activates only buttons with the space key. */
function activateOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " " || !SPACE_ACTIVATED_ROLES.includes(event.currentTarget.role ?? "")) return;
  event.preventDefault();
  event.currentTarget.click();
}
