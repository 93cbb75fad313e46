/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use imports. */
import { setMaxListeners } from "node:events";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { I18nManager } from "react-native";
import "react-native-gesture-handler/jestSetup";

import { notificationSystem } from "./fake-notification-system";
import { secureStoreItems } from "./secure-store-items";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  // The library's mock omits the handle and the footer, which hold a sheet's title and buttons.
  BottomSheetFooter: ({ children }) => children,
  default: ({ handleComponent: Handle, footerComponent: Footer, children }) => (
    <>
      <Handle />
      {children}
      {Footer && <Footer />}
    </>
  ),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  getRandomBytes: require("node:crypto").randomBytes,
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-notifications", () => require("./fake-notification-system").expoNotificationsMock);
jest.mock(
  "expo-background-task",
  () => require("./fake-notification-system").expoBackgroundTaskMock,
);
jest.mock("expo-task-manager", () => require("./fake-notification-system").expoTaskManagerMock);
jest.mock("expo-secure-store", () => {
  const { secureStoreItems: items } = require("./secure-store-items");
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

// Metro compiles the theme's CSS, so under Jest there are no variables to resolve.
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => "#808080") : "#808080"),
}));

// Legend List renders no row until native layout events arrive.
jest.mock("@legendapp/list/react-native", () => {
  const { FlatList } = require("react-native");
  return { LegendList: (props) => <FlatList {...props} initialNumToRender={100} /> };
});

// Each request in flight listens to one AbortSignal, and Node warns above 10 listeners.
setMaxListeners(50);

beforeEach(async () => {
  secureStoreItems.clear();
  notificationSystem.reset();
  await AsyncStorage.clear();
  I18nManager.isRTL = false;
  jest.clearAllMocks();
});
