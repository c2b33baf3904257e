import { act, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { FakeSftpServer } from "../fakes/sftp";
import { ROOT_USER } from "../fakes/sftp-disk";
import { browserOnlyContent, install } from "./support/app";
import { findButton, findText, PATIENCE, press } from "./support/queries";
import { addSession } from "./support/records";

test.each([
  ["Shift-JIS", "955c", "955c955c"],
  ["UTF-16 LE", "fffe6888", "fffe68886888"],
])("a file in %s is edited with the phone's build of the encodings", async (encoding, before, after) => {
  const { core } = install();
  const files = new FakeSftpServer();
  const path = "/home/demo/old.txt";
  files.disk.file(path, "").find(path).bytes = Uint8Array.from(Buffer.from(before, "hex"));
  const file = core.editor.open(core.files.of(await addSession(core, { sftp: files.open })).user, path);
  await file.whenIdle();
  await file.load(encoding);
  file.edit(1, [[0, 0, "表"]]);
  await file.save(async () => true);
  expect([file.text, Buffer.from(files.disk.find(path).bytes).toString("hex")]).toEqual(["表表", after]);
});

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
