import { waitFor } from "@testing-library/react-native";
import { showSaveQuestion } from "~/areas/transfers/save-question-sheet";
import { FakeSftpServer } from "../../fakes/sftp";
import { addSession } from "../support/records";

async function connect(core) {
  const sftp = new FakeSftpServer();
  sftp.disk.file("/text", "port = 80\n").file("/binary", "\0");
  return core.files.of(await addSession(core, { sftp: sftp.open })).user;
}

const editing = (path) => async (core) => {
  const file = core.editor.open(await connect(core), path);
  await waitFor(() => expect(file.state.getState().busy).toBeUndefined());
};

async function transferring(core) {
  const access = await connect(core);
  const runs = [async () => {}, () => Promise.reject(new Error()), () => access.connection.ssh.ended];
  const jobs = runs.map((run) => ({ direction: "down", remotePath: "/text", size: 10, run }));
  core.transfers.add(access, jobs);
  await waitFor(() => expect(core.transfers.state.getState().counts).toMatchObject({ done: 1, failed: 1, running: 1 }));
}

export const routes = {
  "/editor": ["/text", "/binary", "/missing"].map(editing),
  "/transfers": [() => {}, transferring],
};

export const sheets = {
  "save-question": [
    () => [showSaveQuestion, { question: "changed", path: "/etc/hosts" }],
    () => [showSaveQuestion, { question: "unmovable", path: "/etc/hosts", several: true }],
  ],
};
