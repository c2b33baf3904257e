import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Dimensions, Keyboard, Share } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { install } from "./support/app";
import { findButton } from "./support/queries";
import { addSession } from "./support/records";

async function openSession(size, keyboardHeight) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  useKeyboardState.mockImplementation((select) => select({ isVisible: keyboardHeight > 0, height: keyboardHeight }));
  const app = install();
  await addSession(app.core);
  await app.mount();
  act(() => router.navigate("/session"));
  await findButton("Paste");
}

const PHONE = { width: 390, height: 844 };

test("a phone's keyboard folds the tabs away, and the toolbar still leads to them", async () => {
  await openSession(PHONE, 336);
  expect(screen.queryByLabelText("Back")).toBeNull();
  expect(screen.getByLabelText(/, Connected$/)).toBeTruthy();
  fireEvent.press(await findButton("More keys and tools"));
  fireEvent.press(await findButton("Tabs"));
  await findButton("Close all");
});

test("the folded tabs have a button that puts the keyboard away", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await openSession(PHONE, 336);
  dismiss.mockClear();
  fireEvent.press(await findButton("Hide keyboard"));
  expect(dismiss).toHaveBeenCalled();
});

test.each([
  ["a tablet's keyboard", { width: 820, height: 1180 }, 400],
  ["the strip of a hardware keyboard", PHONE, 69],
])("%s leaves the tabs in place", async (_, size, keyboardHeight) => {
  await openSession(size, keyboardHeight);
  expect(screen.getByLabelText("All tabs (1)")).toBeTruthy();
});

test("a selection goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openSession(PHONE, 0);
  const data = JSON.stringify({ type: "share", text: "502 POST" });
  await act(async () => screen.getByLabelText("Terminal").props.onMessage({ nativeEvent: { data } }));
  expect(share).toHaveBeenCalledWith({ message: "502 POST" });
});
