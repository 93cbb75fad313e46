import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type SyntheticEvent,
} from "react";
import { createPortal } from "react-dom";

import { useIsRtl } from "../../theme/layout";
import type { PortalProps } from "./portal-props";

export { Fragment as PortalHost } from "react";

/** A modal dialog element: the browser stacks it, makes the page inert and restores focus. */
export function Portal({ label, isTopmost, onRequestClose, children }: PortalProps): ReactElement {
  const isRtl = useIsRtl();
  const dialogRef = useRef<HTMLDialogElement>(null);
  // The content mounts after showModal(), because autoFocus has no effect in a closed dialog.
  const [isShown, setIsShown] = useState(false);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    if (dialog === null) return;
    dialog.showModal();
    setIsShown(dialog.open);
    return () => dialog.close();
  }, []);

  useEffect(() => {
    if (!isTopmost) return;
    // Browsers ignore preventDefault() on a repeated cancel event, so Escape is handled first.
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== "Escape" || event.isComposing) return;
      event.preventDefault();
      if (!event.repeat) onRequestClose();
    }
    document.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => document.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, [isTopmost, onRequestClose]);

  /** The back gesture of a mobile browser closes the element directly; the owner decides instead. */
  function handleClose({ currentTarget: dialog }: SyntheticEvent<HTMLDialogElement>): void {
    if (dialog.open || !dialog.isConnected) return;
    dialog.showModal();
    onRequestClose();
  }

  // The dialog clips its children itself: focusing a field would scroll a sheet's overflow-hidden
  // container and displace the sheet.
  return createPortal(
    <dialog
      ref={dialogRef}
      aria-label={label}
      dir={isRtl ? "rtl" : "ltr"}
      onClose={handleClose}
      onClick={(event) => event.stopPropagation()}
      className="fixed inset-0 size-full max-h-none max-w-none flex-col overflow-clip bg-transparent outline-none backdrop:bg-transparent open:flex motion-safe:transition-opacity motion-safe:duration-160 web:starting:opacity-0 web:*:overflow-visible!"
    >
      {isShown && children}
    </dialog>,
    document.body,
  );
}
