import { readFolder } from "~/files/listing";
import { createTestCore, reaches } from "./core";
import { FakeSftpServer } from "./sftp";

/** The file browser of an open session on a fake server. */
export async function openFakeBrowser(script = {}) {
  const core = createTestCore();
  const files = new FakeSftpServer();
  const server = core.services.transport.addServer("web.test:22", { sftp: files.open, ...script });
  core.answerPrompts({ hostKey: () => true });
  const session = core.sessions.open(await core.addHost());
  await reaches(session, "open");
  return { files, disk: files.disk, server, session, browser: core.files.of(session) };
}

/** A folder's entries, as the browser would show them. */
export async function entriesOf(browser, folder = ".") {
  return (await readFolder(await browser.access.sftp(), folder, { order: () => "name" })).entries;
}
