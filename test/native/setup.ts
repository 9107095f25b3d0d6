import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

import { configure } from "@testing-library/react-native";

process.env.EXPO_PUBLIC_API_URL = "http://chalkline.test";

configure({ asyncUtilTimeout: 10_000 });

// React reports missing keys, invalid props and updates outside act() only to the console.
const consoleMessages = [];
console.warn = console.error = (...values) => consoleMessages.push(format(...values));
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));

jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("expo-widgets", () => jest.requireActual("./expoWidgets"));

// Jest lacks Metro's `require.context`.
jest.mock("@/app/screenModules", () => ({
  screenModules: (path) => jest.requireActual(`../../mobile/screens/${path}`),
}));

// Jest performs no layout, and FlashList renders only the items that fit its measured size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
