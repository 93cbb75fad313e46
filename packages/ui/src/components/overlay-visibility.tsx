import { createContext } from "react";

/** false hides the dialogs and sheets below the provider, without closing them. */
export const OverlayVisibilityContext = createContext(true);
