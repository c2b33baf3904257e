import * as sdk from "@react-native-firebase/crashlytics";
import { render } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { createCrashlyticsReporter } from "~/native/crash/crashlytics";

const mockSdkHandler = jest.fn();

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics() {
    globalThis.ErrorUtils.setGlobalHandler(mockSdkHandler);
    return { isCrashlyticsCollectionEnabled: false };
  },
  setCrashlyticsCollectionEnabled: jest.fn(async (instance, on) => (instance.isCrashlyticsCollectionEnabled = on)),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

const setWrapper = jest.spyOn(AppRegistry, "setWrapperComponentProvider");
const trackRejections = jest.fn();
const raw = new TypeError("admin@db.example");
let reporter;

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker: trackRejections } });
  reporter = createCrashlyticsReporter();
  Object.assign(globalThis, { __DEV__: true });
});

function expectScrubbed(error) {
  expect(error.message).toBe("TypeError");
  expect(error.stack).not.toContain("db.example");
}

test("nothing is recorded before opt-in", async () => {
  await reporter.setEnabled(false);
  reporter.report(raw, { sessionState: "open" });
  expect(sdk.deleteUnsentReports).toHaveBeenCalled();
  expect(sdk.recordError).not.toHaveBeenCalled();
  expect(sdk.setAttribute).not.toHaveBeenCalled();
});

test("opting in deletes the crashes from before it, and keeps later ones", async () => {
  await reporter.setEnabled(true);
  await reporter.setEnabled(true);
  expect(sdk.deleteUnsentReports).toHaveBeenCalledTimes(1);
  const [deleted] = sdk.deleteUnsentReports.mock.invocationCallOrder;
  expect(deleted).toBeLessThan(sdk.setCrashlyticsCollectionEnabled.mock.invocationCallOrder[0]);
});

test("reports and unhandled rejections are scrubbed", async () => {
  await reporter.setEnabled(true);
  reporter.report(raw, { sessionState: "open" });
  trackRejections.mock.lastCall[0].onUnhandled(1, raw);

  expect(sdk.setAttribute).toHaveBeenCalledWith(expect.anything(), "sessionState", "open");
  expect(sdk.recordError).toHaveBeenCalledTimes(2);
  for (const [, error] of sdk.recordError.mock.calls) expectScrubbed(error);
});

test("a fatal error is scrubbed before the SDK's handler sees it, and stays fatal", () => {
  ErrorUtils.getGlobalHandler()(raw, true);
  const [error, isFatal] = mockSdkHandler.mock.lastCall;
  expectScrubbed(error);
  expect(isFatal).toBe(true);
});

test("a render error leaves the root scrubbed", () => {
  const Wrapper = setWrapper.mock.lastCall[0]();
  const Broken = () => {
    throw raw;
  };
  expect(() => render(<Broken />, { wrapper: Wrapper })).toThrow(/^TypeError$/);
});
