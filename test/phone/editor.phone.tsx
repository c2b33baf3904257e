import { act, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { FakeSftpServer } from "../fakes/sftp";
import { ROOT_USER } from "../fakes/sftp-disk";
import { browserOnlyContent, install } from "./support/app";
import { findButton, findText, PATIENCE, press } from "./support/queries";
import { addSession } from "./support/records";

test("a save that is denied goes on with sudo, and the editor says that it is root", async () => {
  const { core, mount } = install();
  const files = Object.assign(new FakeSftpServer(), { sudo: {} });
  files.disk.file("/etc/motd", "old", ROOT_USER).folder("/etc", ROOT_USER);
  const session = await addSession(core, { sftp: files.open });
  const file = core.editor.open(core.files.of(session).user, "/etc/motd");
  await mount();
  act(() => router.navigate("/editor"));
  await findButton("Save");

  act(() => file.edit(1, [[0, 3, "new"]]));
  await press("Save");
  await press("Continue with sudo");

  await waitFor(() => expect(file.state.getState().dirty).toBe(false), PATIENCE);
  expect([files.disk.text("/etc/motd"), files.disk.find("/etc/motd").uid]).toEqual(["new", 0]);
  await findText("Acting as root");
  expect(browserOnlyContent()).toEqual([]);
});
