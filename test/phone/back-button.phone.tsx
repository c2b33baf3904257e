import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter, Modal } from "react-native";
import { showConfirm } from "~/components/sheets/confirm";
import { useOpenSheets } from "~/components/sheets/registry";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { install, settle } from "./support/app";
import { findButton, findText, PATIENCE } from "./support/queries";
import { addSession } from "./support/records";

const noSheet = () => waitFor(() => expect(useOpenSheets.getState().sheets).toHaveLength(0), PATIENCE);

/** Android gives the press to a modal's window if there is one, and else to the app. */
async function pressBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  act(() => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit("hardwareBackPress")));
  await settle();
}

let core, session;
beforeEach(async () => {
  const app = install();
  core = app.core;
  session = await addSession(core);
  await app.mount();
  act(() => router.navigate("/session"));
  await findButton("Session menu");
});

test("back closes the top sheet, the one beneath, a panel and only then the screen", async () => {
  fireEvent.press(await findButton("More keys and tools"));
  fireEvent.press(await findButton("Tunnels"));
  fireEvent.press(await findButton("Snippets"));
  await findText("No snippets yet");
  act(() => void showConfirm({ title: "On top", message: "Of the drawer", confirm: "Yes" }));
  await findText("On top");

  await pressBack();
  expect(screen.queryByText("On top")).toBeNull();
  expect(useOpenSheets.getState().sheets).toMatchObject([{ leaving: false }]);
  await pressBack();
  await noSheet();
  expect(core.workspace.active.view).toBe("tunnels");
  await pressBack();
  expect([core.workspace.active.view, router.canGoBack()]).toEqual(["terminal", true]);
  await pressBack();
  expect([router.canGoBack(), session.status.getState().state]).toEqual([false, "open"]);
});

test("back closes a toolbar tool before the screen", async () => {
  fireEvent.press(await findButton("More keys and tools"));
  fireEvent.press(await findButton("Search"));
  await pressBack();
  await findButton("More keys and tools");
  expect(router.canGoBack()).toBe(true);
  await pressBack();
  expect(router.canGoBack()).toBe(false);
});

test("back asks before it drops what was typed into a sheet", async () => {
  act(() => void showTextPrompt({ title: "New folder", label: "Name", confirm: "Create" }));
  fireEvent.changeText(await screen.findByLabelText("Name", {}, PATIENCE), "half typed");
  await pressBack();
  await findText("Discard changes?");
  await pressBack();
  expect(screen.getByDisplayValue("half typed")).toBeTruthy();
  await pressBack();
  fireEvent.press(await findButton("Discard"));
  await noSheet();
});
