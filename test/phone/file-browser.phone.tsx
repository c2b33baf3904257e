import { QueryClientProvider } from "@tanstack/react-query";
import { act, cleanup, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { RefreshControl } from "react-native";
import { FakeSftpServer } from "../fakes/sftp";
import { ROOT_USER } from "../fakes/sftp-disk";
import { browserOnlyContent, install } from "./support/app";
import { addSession } from "./support/records";

const PATIENCE = { timeout: 30_000 };
const button = (name) => screen.findByRole("button", { name }, PATIENCE);

async function press(name) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}

let core, files, session, client;

beforeEach(async () => {
  const app = install();
  core = app.core;
  files = Object.assign(new FakeSftpServer(), { sudo: {} });
  files.disk.file("/home/demo/private/key", "").folder("/home/demo/private", { ...ROOT_USER, mode: 0o700 });
  files.disk.symlink("/home/demo/link", "nowhere");
  session = await addSession(core, { sftp: files.open });
  core.workspace.show(session, "files");
  await app.mount();
  ({ client } = screen.UNSAFE_getByType(QueryClientProvider).props);
  act(() => router.navigate("/session"));
  await button(/^link, symlink, broken -> nowhere/);
});

afterEach(() => {
  cleanup();
  // The timers of cached listings would keep Jest running.
  client.clear();
  core.sessions.close(session);
});

test("pulling the list reads the folder again", async () => {
  files.disk.file("/home/demo/new.txt", "");
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await button(/^new.txt, file/);
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false), PATIENCE);
  expect(browserOnlyContent()).toEqual([]);
});

test("a folder that is denied opens with sudo, until the user leaves root", async () => {
  await press(/^private, folder/);
  await press("Continue with sudo");
  await button(/^key, file/);
  expect(screen.getByText("Acting as root")).toBeTruthy();
  expect(browserOnlyContent()).toEqual([]);

  await press("Leave root");
  await screen.findByText("Permission denied", {}, PATIENCE);
  expect(screen.queryByText("Acting as root")).toBeNull();
});
