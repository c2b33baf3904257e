import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, Modal, Platform, ScrollView } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { showChoices } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { install } from "./support/app";
import { findText, PATIENCE } from "./support/queries";

const QUESTION = { title: "Delete?", message: "Sure?", confirm: "Yes" };

jest.spyOn(console, "error").mockImplementation(() => {});
beforeEach(() => install().mount());

test("a field's error is read out", async () => {
  act(() => router.navigate("/hosts/new"));
  fireEvent.press(await findText("Save"));
  const [error] = await screen.findAllByRole("alert", {}, PATIENCE);
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children));
});

test("on iOS a sheet presents no controller, which leaves that to pickers and the share sheet", async () => {
  act(() => void showConfirm(QUESTION));
  await findText("Delete?");
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 0 : 1);
});

test("a sheet above a list's sheet can be dragged", async () => {
  const choices = Array.from({ length: 30 }, (_, value) => ({ value, label: `web-${value}` }));
  act(() => void showChoices({ title: "Hosts", choices }));
  act(() => void showConfirm(QUESTION));
  await findText("Delete?");

  // The library locks its scroll views only for a drag on one that it has measured.
  const content = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  content.instance.measure = jest.fn((report) => report(0, 0, 390, 300, 0, 0));
  content.props.onLayout({});
  await waitFor(() => expect(content.instance.measure).toHaveBeenCalled(), PATIENCE);

  const { onChange } = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture.handlers;
  expect(() => onChange({ absoluteX: 50, absoluteY: 50, translationY: 20 })).not.toThrow();
});
