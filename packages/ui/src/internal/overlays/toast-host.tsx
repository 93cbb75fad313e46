import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner, type BannerProps } from "../../components/banner";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export interface ToastApi {
  /** Replaces the toast that is on screen. */
  readonly show: (toast: BannerProps) => void;
  readonly hide: () => void;
}

const ToastApiContext = createContext<ToastApi | null>(null);
const CurrentToastContext = createContext<BannerProps | null>(null);

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<BannerProps | null>(null);
  const api = useMemo<ToastApi>(() => ({ show: setToast, hide: () => setToast(null) }), []);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(api.hide, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [api, toast]);

  return (
    <ToastApiContext value={api}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastApiContext>
  );
}

/** Returns a stable object: `toast.show({ message, tone: "success" })`. */
export function useToast(): ToastApi {
  const api = useContext(ToastApiContext);
  if (api === null) throw new Error("useToast requires a UiProvider ancestor.");
  return api;
}

/** Shows the toast at the top, clear of the keyboard, the tab bar and the main action. */
export function ToastViewport(): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const { hide } = useToast();
  const insets = useSafeAreaInsets();
  if (toast === null) return null;

  const { action } = toast;

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  return (
    <View
      className={`absolute z-10 w-full max-w-md self-center px-4 pt-2 ${action ? "" : "pointer-events-none"}`}
      style={{ top: insets.top }}
    >
      <View className="rounded-lg border border-border bg-card shadow-lg">
        <Banner
          {...toast}
          tone={toast.tone ?? "neutral"}
          action={action && { ...action, onPress: handleActionPress }}
        />
      </View>
    </View>
  );
}
