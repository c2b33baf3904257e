import "react-native-gesture-handler/jestSetup";

import { localModules } from "./local-modules";

const mockLocalModules = localModules;

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return { ...expo, requireNativeModule: (name) => mockLocalModules[name] ?? expo.requireNativeModule(name) };
});

jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// MMKV keeps its values in memory under Jest, but still imports this.
jest.mock("react-native-nitro-modules", () => ({}));

jest.mock("react-native-webview", () => {
  const React = require("react");
  return {
    WebView({ ref, ...props }) {
      React.useImperativeHandle(ref, () => ({ postMessage() {}, requestFocus() {} }));
      return require("react/jsx-runtime").jsx("RNCWebView", props);
    },
  };
});

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "whenUnlockedThisDeviceOnly",
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

// The browser's implementations run on Node's Web Crypto.
jest.mock("expo-crypto/build/ExpoCrypto", () => require("expo-crypto/build/ExpoCrypto.web"));
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () => require("expo-crypto/build/aes/ExpoCryptoAES.web"));

// FlashList draws no row until it has measured itself.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: { scheme: "whelk", version: "1.0.0" } },
}));

// A phone has no Buffer. Where @exodus/bytes finds one as it loads, it takes Expo's UTF-8 TextDecoder for Node's.
const NodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("~/files/text/encodings");
globalThis.Buffer = NodeBuffer;
