import { waitFor } from "@testing-library/react-native";
import { showSaveQuestion } from "~/areas/transfers/save-question-sheet";
import { FakeSftpServer } from "../../fakes/sftp";
import { addSession } from "../support/records";

async function connect(core) {
  const sftp = new FakeSftpServer();
  sftp.disk.file("/text", "port = 80\n").file("/binary", "\0").folder("/etc").fifo("/etc/pipe");
  sftp.beforeStep = ({ path }) => (path === "/endless" ? new Promise(() => {}) : undefined);
  return core.files.of(await addSession(core, { sftp: sftp.open })).user;
}

const editing = (path) => async (core) => {
  const file = core.editor.open(await connect(core), path);
  await waitFor(() => expect(file.state.getState().busy).toBeUndefined());
};

async function transferring(core) {
  const files = ["/text", "/missing", "/endless"].map((path) => ({ path, size: 10 }));
  core.transfers.download(await connect(core), [...files, { path: "/etc", size: null, isFolder: true }]);
  await waitFor(() => expect(core.transfers.state.getState().counts).toMatchObject({ done: 2, failed: 1, running: 1 }));
}

export const routes = {
  "/editor": ["/text", "/binary", "/missing"].map(editing),
  "/transfers": [() => {}, transferring],
};

export const sheets = {
  "save-question": [
    () => [showSaveQuestion, { question: "changed", path: "/etc/hosts" }],
    () => [showSaveQuestion, { question: "mayWidenAccess", path: "/etc/hosts" }],
    () => [showSaveQuestion, { question: "unmovable", path: "/etc/hosts", several: true }],
  ],
};
