import { once } from "node:events";
import { existsSync } from "node:fs";
import { readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import WebSocket from "ws";
import { createNativeTransport } from "~/ssh/native/transport";
import { signIn, startEngine, startPracticeServer, tempFolder } from "../../test/harness";
import { forFile, forTest } from "../../test/harness/lifetimes";
import { connectEngine, engineUrl, scratchFiles } from "./engine-client";
import { startEngineHost } from "./engine-host";

const APP = "http://localhost:8081";

const host = await forFile(startEngineHost({ origins: [APP] }));

function change(address, action, name, headers = {}) {
  const body = new FormData();
  body.append(`${action} ${encodeURIComponent(name)}`, "");
  return fetch(engineUrl(address, "files"), { method: "POST", body, headers });
}

describe("callers", () => {
  test.each([
    { caller: "no token", token: "", origin: APP, status: 401 },
    { caller: "a wrong token", token: "guess", origin: APP, status: 401 },
    { caller: "another origin", origin: "http://localhost:8082", status: 403 },
    { caller: "a sandboxed frame's origin", origin: "null", status: 403 },
  ])("with $caller are refused everywhere", async ({ token, origin, status }) => {
    const address = { ...host.address, token: token ?? host.address.token };

    const [error] = await once(new WebSocket(engineUrl(address, "engine"), { origin }), "error");
    expect(error.message).toContain(status);
    expect((await fetch(engineUrl(address, "stats"), { headers: { origin } })).status).toBe(status);
    expect((await fetch(engineUrl(address, "files", "refused"), { headers: { origin } })).status).toBe(status);
    expect((await change(address, "put", "refused", { origin })).status).toBe(status);
    expect(existsSync(path.join(host.scratch, "refused"))).toBe(false);
  });

  test("from the app's origin are let in", async () => {
    await once(new WebSocket(engineUrl(host.address, "engine"), { origin: APP }), "open");
    const response = await change(host.address, "put", "upload", { origin: APP });
    expect([response.status, response.headers.get("access-control-allow-origin")]).toEqual([200, APP]);
  });
});

describe("scratch files", () => {
  test("are stored, served as attachments and removed", async () => {
    const file = await scratchFiles(host.address).reserve("50% #1 é?.html");
    await file.put(new Blob(["<h1>text</h1>"]));
    expect(await readFile(file.path, "utf8")).toBe("<h1>text</h1>");

    const download = await fetch(file.downloadUrl);
    expect(download.headers.get("content-disposition")).toMatch(/^attachment;/);
    expect(await download.text()).toBe("<h1>text</h1>");

    await file.remove();
    expect(existsSync(path.dirname(file.path))).toBe(false);
  });

  test("take changes in order and byte for byte, without waiting for each", async () => {
    const file = await scratchFiles(host.address).reserve("lines");
    await Promise.all([file.put("old"), file.removeFile(), file.put("a\n"), file.append(new Blob(["b\r\n"]))]);
    expect(await readFile(file.path, "utf8")).toBe("a\nb\r\n");
  });

  test("end at the scratch folder", async () => {
    const outside = await tempFolder();
    onTestFinished(outside.remove);
    const file = path.join(outside.path, "file");
    await writeFile(file, "untouched");
    await symlink(outside.path, path.join(host.scratch, "link"));

    for (const name of [path.relative(host.scratch, file), file, "link/file"]) {
      expect((await fetch(engineUrl(host.address, "files", name))).status, name).toBe(400);
      for (const action of ["put", "append", "makeFolder", "remove"]) {
        expect((await change(host.address, action, name)).status, `${action} ${name}`).toBe(400);
      }
    }
    expect(await readFile(file, "utf8")).toBe("untouched");
  });
});

describe("a socket", () => {
  async function openIdleShell(address = host.address) {
    const server = await forTest(startPracticeServer());
    const client = connectEngine(address, WebSocket);
    const connection = await signIn(createNativeTransport(client.call), server);
    const shell = await connection.openShell({ cols: 80, rows: 24, command: "cat" });
    return { server, client, connection, waiting: shell.read().catch((error) => error) };
  }

  test("carries a large call while another waits", async () => {
    const { connection } = await openIdleShell();
    const { stdout } = await connection.exec("wc -c", "x".repeat(5_000_000));
    expect(Number(stdout)).toBe(5_000_000);
  });

  test("copies no file from or to a place outside the scratch folder", async () => {
    const sftp = await (await openIdleShell()).connection.openSftp();
    const outside = await tempFolder();
    onTestFinished(outside.remove);
    await writeFile(`${outside.path}/old`, "");
    await symlink(outside.path, `${host.scratch}/way-out`);
    const up = (folder) => sftp.copy({ direction: "up", localPath: `${folder}/old`, remotePath: "copy" }, () => {});
    const down = (folder) =>
      sftp.copy({ direction: "down", localPath: `${folder}/new`, remotePath: "README.txt" }, () => {});

    const byDots = `${host.scratch}/${path.relative(host.scratch, outside.path)}`;
    for (const folder of [outside.path, `${host.scratch}/way-out`, byDots]) {
      await expect(up(folder)).rejects.toThrow("localFileFailed");
      await expect(down(folder)).rejects.toThrow("localFileFailed");
    }
    await expect(down(host.scratch)).resolves.toBeUndefined();
  });

  test("takes its own connections with it, and no others", async () => {
    const [closed, other] = await Promise.all([openIdleShell(), openIdleShell()]);
    closed.client.close();
    await expect.poll(() => closed.server.eventsOf("disconnect")).toHaveLength(1);
    expect(await other.connection.exec("echo alive")).toMatchObject({ stdout: "alive\n" });
  });

  test("fails waiting and later calls when the host stops", async () => {
    const doomed = await startEngine();
    const idle = await doomed.stats();
    const { client, waiting } = await openIdleShell(doomed.address);
    expect((await doomed.stats()).descriptors).toBeGreaterThan(idle.descriptors);

    await doomed.stop();
    expect(await waiting).toBeInstanceOf(Error);
    await expect(client.call("{}")).rejects.toThrow("not connected");
    expect(existsSync(doomed.scratch)).toBe(false);
  });
});
