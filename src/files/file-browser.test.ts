import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { AppError } from "~/errors/app-error";
import { reaches } from "../../test/fakes/core";
import { entriesOf, openFakeBrowser } from "../../test/fakes/file-browser";
import { ROOT_USER } from "../../test/fakes/sftp-disk";
import { createEntry } from "./operations";
import { sudoMayHelp } from "./sudo";

let files, disk, server, session, browser;

beforeEach(async () => {
  vi.useFakeTimers();
  ({ files, disk, server, session, browser } = await openFakeBrowser());
  files.sudo = { password: "pw" };
  disk.folder("/etc", ROOT_USER);
});
afterEach(() => vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

describe("access", () => {
  test("opens SFTP once for each connection, and fails at once in between", async () => {
    const opened = vi.fn();
    browser.user.opened.subscribe(opened);
    const [first, second] = await Promise.all([browser.user.sftp(), browser.user.sftp()]);
    expect(second).toBe(first);

    server.dropLinks();
    await reaches(session, "reconnecting");
    await expect(browser.user.sftp()).rejects.toThrow("connectionLost");
    await pass(2000);
    expect(opened).toHaveBeenCalledOnce();
    expect(await entriesOf(browser)).toEqual([]);
  });

  test("opens SFTP again after it has ended by itself, or failed to start", async () => {
    server.script.sftp = undefined;
    await expect(browser.user.sftp()).rejects.toThrow("sftpUnavailable");
    server.script.sftp = files.open;
    files.cutAtStep(1, "before");
    await expect(entriesOf(browser)).rejects.toThrow("connectionLost");
    expect(await entriesOf(browser)).toEqual([]);
  });
});

describe("root", () => {
  test("is not reached without the right password", async () => {
    await expect(browser.actAsRoot()).rejects.toThrow("secretNeeded");
    await expect(browser.actAsRoot("wrong")).rejects.toThrow("secretRefused");
    expect(browser.access).toBe(browser.user);
  });

  test("finishes an operation that the user was denied", async () => {
    await browser.perform("create", "/etc/new", (access) => createEntry(access, "/etc/new", "file"));
    const { problem } = browser.state.getState();
    expect(problem).toMatchObject({ path: "/etc/new", error: { code: "permissionDenied" } });

    await browser.actAsRoot("pw");
    await problem.retry();
    expect([disk.find("/etc/new").uid, browser.state.getState().problem]).toEqual([0, undefined]);
  });

  test("needs the password again after a reconnect", async () => {
    await browser.actAsRoot("pw");
    server.dropLinks();
    await pass(2000);
    const error = await browser.access.sftp().catch((failure) => failure);
    expect([error.code, sudoMayHelp(browser.access, error)]).toEqual(["secretNeeded", true]);
  });

  test("ends with a tab whose shell had already ended", async () => {
    session.connection.lease({ purpose: "tunnel" });
    session.terminal.send("exit\r");
    server.shell.exit(0);
    await reaches(session, "closed");
    await browser.actAsRoot("pw");
    session.disconnect();
    await pass(3000);
    await expect(browser.root.sftp()).rejects.toThrow("secretNeeded");
  });

  test("outlasts leaving only while a job is using it", async () => {
    await browser.actAsRoot("pw");
    const sftp = await browser.root.sftp();
    files.beforeStep = () => new Promise((resolve) => setTimeout(resolve, 60_000));
    const job = sftp.makeDirectory("/etc/a").then(() => sftp.rename("/etc/a", "/etc/b"));
    browser.leaveRoot();

    await pass(130_000);
    await job;
    expect(disk.paths("/etc")).toEqual(["/etc/b"]);
    await expect(sftp.stat("/")).rejects.toThrow("closed");
    await expect(browser.actAsRoot()).rejects.toThrow("secretNeeded");
  });

  test("stays when the user comes straight back to it", async () => {
    await browser.actAsRoot("pw");
    browser.leaveRoot();
    await browser.actAsRoot();
    await pass(60_000);
    expect(await entriesOf(browser, "/etc")).toEqual([]);
  });

  test("ends with the session", async () => {
    await browser.actAsRoot("pw");
    session.disconnect();
    expect(browser.access).toBe(browser.user);
  });

  test("is not offered to an account with no shell", async () => {
    const other = await openFakeBrowser({ refuseShell: true });
    expect(sudoMayHelp(other.browser.user, new AppError("permissionDenied"))).toBe(false);
  });
});

test("a cancelled deletion leaves the screen at once, and its folder is listed again when it has stopped", async () => {
  disk.file("/srv/old/file", "");
  const entries = await entriesOf(browser, "/srv");
  const changed = vi.fn();
  browser.changed.subscribe(changed);
  files.beforeStep = () => new Promise((resolve) => setTimeout(resolve, 1000));

  const removal = browser.remove(entries);
  await pass(1500);
  browser.batches.state.getState().running[0].cancel();
  expect(browser.batches.state.getState().running).toEqual([]);
  await removal;
  expect(changed.mock.calls).toEqual([["/srv"]]);
  expect(disk.text("/srv/old/file")).toBe("");
});
