import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { showConfirm } from "~/components/sheets/confirm";
import { defineSheet } from "~/components/sheets/registry";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { showToast, useToast } from "~/hooks/use-toast";
import { Emitter } from "~/utils/emitter";
import { FakeCrashReporter } from "../fakes/crash-reporter";
import { FakeSecureDevice } from "../fakes/secure-device";
import { browserOnlyContent, install, settle } from "./support/app";
import { findText, PATIENCE } from "./support/queries";

jest.spyOn(console, "error").mockImplementation(() => {});

async function launchLocked() {
  const device = new FakeSecureDevice();
  const services = { secrets: device, biometrics: device, activity: new Emitter(), uptime: jest.fn(() => 0) };
  await install(services).core.lock.turnOn("four unrelated words", { prompt: "Turn on" });

  device.approves = false;
  await install(services).mount();

  async function unlock() {
    await findText(/Biometrics were not confirmed/);
    device.approves = true;
    fireEvent.press(screen.getByText("Unlock"));
    await settle();
    device.approves = false;
  }
  return { ...services, unlock };
}

test("a link that arrives at the lock screen opens after unlocking", async () => {
  const { unlock } = await launchLocked();
  await findText("Whelk is locked");
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: "whelk://settings/theme" }));
  await settle();
  expect(screen.queryByText("Dark", { includeHiddenElements: true })).toBeNull();

  await unlock();
  await findText("Dark");
});

test("a later lock hides screens and sheets, and gives back all but a sheet that was withdrawn", async () => {
  const { unlock, activity, uptime } = await launchLocked();
  await unlock();
  await findText("No hosts yet");
  const withdrawal = new AbortController();
  act(() => void showConfirm({ title: "Withdrawn", message: "Sure?", confirm: "Yes" }, withdrawal.signal));
  act(() => void showTextPrompt({ title: "Waiting", label: "Name", confirm: "Yes" }));
  await findText("Waiting");
  fireEvent.changeText(screen.getByLabelText("Name"), "Half typed");

  act(() => activity.emit("background"));
  expect(screen.getAllByTestId("cover", { includeHiddenElements: true })).toHaveLength(2);
  uptime.mockReturnValue(5 * 60_000);
  act(() => activity.emit("active"));
  act(() => withdrawal.abort());
  act(() => void showConfirm({ title: "Latecomer", message: "Sure?", confirm: "Go on" }));
  expect(screen.queryByText("Latecomer", { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText("Waiting")).toBeNull();
  expect(screen.queryByText("No hosts yet")).toBeNull();
  expect(browserOnlyContent()).toEqual([]);
  act(() => showToast("Saved payroll.csv"));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith("Saved payroll.csv");

  await unlock();
  fireEvent.press(await findText("Go on"));
  await findText("Waiting");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Half typed");
  expect(screen.queryByText("Withdrawn", { includeHiddenElements: true })).toBeNull();
  await waitFor(() => expect(useToast.getState().toast).toBeUndefined(), PATIENCE);
});

test("a sheet that fails to draw is reported, and the app goes on without it", async () => {
  const crashReporter = new FakeCrashReporter();
  const { core, mount } = install({ crashReporter });
  core.store.settings.set("crashReporting", true);
  await mount();
  const showBroken = defineSheet(() => {
    throw new TypeError("admin@db.example");
  });
  act(() => void showBroken({}));

  await findText("Something went wrong");
  await settle();
  expect(crashReporter.entries.map(({ error }) => error.message)).toEqual(["TypeError"]);
  fireEvent.press(screen.getByText("Continue"));
  await findText("No hosts yet");
});
