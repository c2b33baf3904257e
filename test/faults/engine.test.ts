import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { ROOT } from "../../scripts/lib/paths";
import { reaches } from "../fakes/core";
import { startEchoTunnels } from "./echo-tunnels";
import { messageOf, openWorld } from "./world";

const REFUSED = "The SSH engine refused the request";

async function engineMethods() {
  const folder = `${ROOT}/modules/ssh-engine/go/core`;
  const names = (await readdir(folder)).filter((name) => /(?<!_test)\.go$/.test(name));
  const source = (await Promise.all(names.map((name) => readFile(`${folder}/${name}`, "utf8")))).join("");
  return [...source.matchAll(/"([\w.]+)": +(?:method|sftpQuery|readLocal)\(/g)].map(([, method]) => method);
}

test("the engine and TypeScript list the same methods", async () => {
  const source = await readFile(`${ROOT}/src/ssh/native/methods.ts`, "utf8");
  const typed = [...source.matchAll(/^ {2}"?([\w.]+)"?: \(/gm)].map(([, method]) => method);
  expect(typed).toContain("program.write");
  expect((await engineMethods()).sort()).toEqual(typed.sort());
});

test("a malformed request for any method on any handle is refused, and disturbs nothing that is open", async () => {
  const world = await openWorld();
  const { engine, session, user } = world;
  const { tunnels } = await startEchoTunnels(world);
  const [status, sftp, methods] = [session.status.getState(), await user.sftp(), await engineMethods()];
  const expectRefusal = async (request) =>
    expect(messageOf({ code: JSON.parse(await engine.call(request)).error }), request).toBe(REFUSED);

  const request = fc.record({
    method: fc.constantFrom(...methods),
    handle: fc.integer({ min: -1, max: 7 }),
    params: fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.array(fc.jsonValue())),
  });
  const property = fc.asyncProperty(request, fc.nat(), async (fields, cutAt) => {
    const text = JSON.stringify(fields);
    await Promise.all([text, text.slice(0, cutAt % text.length), text + text].map(expectRefusal));
  });
  await fc.assert(property, { seed: 8, numRuns: 500 });
  await expectRefusal("[".repeat(1_000_000));

  for (const call of [() => sftp.chmod("a", -1), () => sftp.stat("%"), () => session.connection.ssh.probe(NaN)]) {
    expect(await call().catch(messageOf)).toBe(REFUSED);
  }
  expect(await world.upload("file", "text")).toMatchObject({ state: "done" });
  expect(tunnels.map((tunnel) => tunnel.status().state)).toEqual(["active", "active", "active"]);
  expect(session.status.getState()).toBe(status);
  await world.expectNothingLeft();
});

// An unhandled rejection would fail the run.
test("when the engine dies, all that was under way fails in the open", async () => {
  const world = await openWorld();
  const { core, engine, session, relay } = world;
  const { tunnels } = await startEchoTunnels(world);
  await writeFile(`${world.folder}/app.conf`, "old");
  const file = await world.edit("app.conf");
  file.edit(1, [[0, 3, "new"]]);

  relay.stall();
  const [saving, downloading] = [file.save(expect.unreachable), world.download("app.conf")];
  const connecting = core.sessions.open(world.host);
  await expect.poll(() => core.transfers.idsIn("running")).toHaveLength(1);
  onTestFinished(() => rm(engine.scratch, { recursive: true }));
  process.kill(engine.pid, "SIGKILL");
  session.terminal.type("ls\r");
  session.terminal.receive({ type: "fitted", size: { cols: 40, rows: 20 } });
  session.connection.check();

  for (const tab of [session, connecting]) expect((await reaches(tab, "failed")).failure.code).toBe("internal");
  expect([await saving, file.text, (await downloading).state]).toEqual([false, "new", "failed"]);
  expect(tunnels.map((tunnel) => tunnel.status().state)).toEqual(["failed", "failed", "failed"]);
  session.connect();
  await reaches(session, "failed");
});
