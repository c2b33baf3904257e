import { waitFor } from "@testing-library/react-native";
import { FakeSftpServer } from "../../fakes/sftp";
import { addSession } from "../support/records";

const viewing = (path) => async (core) => {
  const sftp = new FakeSftpServer();
  sftp.disk
    .file("/log", "started\nERROR: stopped\n")
    .file("/empty", "")
    .file("/binary", "\x01\x02")
    .file("/a.png", "?");
  const access = core.files.of(await addSession(core, { sftp: sftp.open })).user;
  const { state } = core.viewers.open({ access, path });
  await waitFor(() => expect(state.getState().shown ?? state.getState().failure).toBeDefined());
};

export const routes = { "/viewer": ["/log", "/empty", "/binary", "/a.png", "/missing"].map(viewing) };
