import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { RefreshControl } from "react-native";
import { FakeSftpServer } from "../fakes/sftp";
import { ROOT_USER } from "../fakes/sftp-disk";
import { browserOnlyContent, install } from "./support/app";
import { findButton, findText, PATIENCE, press } from "./support/queries";
import { addSession } from "./support/records";

let files;

beforeEach(async () => {
  const { core, mount } = install();
  files = Object.assign(new FakeSftpServer(), { sudo: {} });
  files.disk.file("/home/demo/private/key", "").folder("/home/demo/private", { ...ROOT_USER, mode: 0o700 });
  files.disk.symlink("/home/demo/link", "nowhere");
  const session = await addSession(core, { sftp: files.open });
  core.workspace.show(session, "files");
  await mount();
  act(() => router.navigate("/session"));
  await findButton(/^link, symlink, broken -> nowhere/);
});

test("pulling the list reads the folder again", async () => {
  files.disk.file("/home/demo/new.txt", "");
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await findButton(/^new.txt, file/);
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false), PATIENCE);
  expect(browserOnlyContent()).toEqual([]);
});

test("a folder that is denied opens with sudo, until the user leaves root", async () => {
  await press(/^private, folder/);
  await press("Continue with sudo");
  await findButton(/^key, file/);
  expect(screen.getByText("Acting as root")).toBeTruthy();
  expect(browserOnlyContent()).toEqual([]);

  await press("Leave root");
  await findText("Permission denied");
  expect(screen.queryByText("Acting as root")).toBeNull();
});
