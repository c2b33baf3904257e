import { waitFor } from "@testing-library/react-native";
import { showCheckCommand } from "~/areas/editor/check-command-sheet";
import { showSaveQuestion } from "~/areas/transfers/save-question-sheet";
import { FakeSftpServer } from "../../fakes/sftp";
import { addSession } from "../support/records";

async function connect(core) {
  const sftp = new FakeSftpServer();
  sftp.disk.file("/text", "port = 80\n").file("/binary", "\0").folder("/etc").fifo("/etc/pipe");
  sftp.beforeStep = ({ path }) => (path === "/endless" ? new Promise(() => {}) : undefined);
  return core.files.of(await addSession(core, { sftp: sftp.open })).user;
}

async function open(core, path = "/text") {
  const file = core.editor.open(await connect(core), path);
  await waitFor(() => expect(file.state.getState().busy).toBeUndefined());
  return file;
}

const editing = (path) => async (core) => void (await open(core, path));

const afterAnEdit = (then) => async (core) => {
  const file = await open(core);
  file.edit(1, [[0, 0, "# "]]);
  await then(file, core);
};

const reviewing = afterAnEdit((file) => file.openReview("save"));

const withFailedCheck = afterAnEdit(async (file) => {
  await file.save(async () => true);
  file.check.state.setState({
    run: { is: "failed", command: "check", asRoot: true, output: "text:1", exitCode: 1, line: 1 },
  });
});

/** There is one banner for the open file, one for a draft, and one for a draft whose host is gone. */
const withDrafts = afterAnEdit(async (file, core) => {
  const draft = { ...(await file.toDraft()), id: "kept", path: "/etc/hosts" };
  core.editor.drafts.state.setState({ waiting: [draft, { ...draft, id: "orphan", hostId: "gone" }] });
});

const setAside = afterAnEdit((_file, core) => {
  core.workspace.show(core.sessions.all()[0]);
  core.editor.setAside(true);
});

async function transferring(core) {
  const files = ["/text", "/missing", "/endless"].map((path) => ({ path, size: 10 }));
  core.transfers.download(await connect(core), [...files, { path: "/etc", size: null, isFolder: true }]);
  await waitFor(() => expect(core.transfers.state.getState().counts).toMatchObject({ done: 2, failed: 1, running: 1 }));
}

export const routes = {
  "/": withDrafts,
  "/session": setAside,
  "/editor": [...["/text", "/binary", "/missing"].map(editing), reviewing, withFailedCheck],
  "/transfers": [() => {}, transferring],
};

export const sheets = {
  "check-command": async (core) => [showCheckCommand, { file: await open(core) }],
  "save-question": [
    () => [showSaveQuestion, { question: "changed", path: "/etc/hosts" }],
    () => [showSaveQuestion, { question: "mayWidenAccess", path: "/etc/hosts" }],
    () => [showSaveQuestion, { question: "unmovable", path: "/etc/hosts", several: true }],
  ],
};
