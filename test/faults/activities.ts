// What the user is doing when the link fails, in the form that `playMishaps` takes.
import { randomBytes } from "node:crypto";
import { statSync } from "node:fs";
import { mkdir, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { expect } from "vitest";
import { isActive } from "~/transfers/transfer";
import { untilOpenOrEnded } from "./mishaps";
import { messageOf, until } from "./world";

const LINK_MESSAGES = ["Connection lost", "Disconnected"];

export const connecting =
  ({ core, session, server }) =>
  async () => {
    session.disconnect();
    await expect.poll(server.connectionCount).toBe(0);
    return {
      run() {
        session.connect();
        return untilOpenOrEnded(core, session);
      },
      async check({ failure }) {
        // A retry is unreachable if the cut relay resets it before its dial has returned.
        expect([undefined, "Connection lost", "Host unreachable"]).toContain(messageOf(failure));
        expect(await session.connection.exec("echo alive")).toMatchObject({ stdout: "alive\n" });
      },
    };
  };

/** It needs a practice server with `recordInput`. */
export const typing = (world) => (serial) => {
  const { session, server } = world;
  const lines = Array.from({ length: 10 }, (_, index) => `# line ${serial}.${index}\r`);
  const { shell, terminal } = session;
  const before = server.input().length;
  return {
    async run() {
      let next;
      const subscriptions = [terminal.printed, session.status].map((source) => source.subscribe(() => next()));
      for (const line of lines) {
        terminal.type(line);
        if (session.shell === shell) await new Promise((resolve) => (next = resolve));
      }
      for (const unsubscribe of subscriptions) unsubscribe();
    },
    async check(_, unharmed) {
      world.session.terminal.type("# back\r");
      const received = () => String(server.input().subarray(before)).split("# back\r");
      await expect.poll(() => received()[1]).toBe("");
      const [arrived] = received();
      expect(arrived).toBe(lines.join("").slice(0, unharmed ? Infinity : arrived.length));
      if (unharmed) return;
      const inNewShell = server.events.slice(server.events.findLastIndex(({ type }) => type === "shell"));
      expect(inNewShell.flatMap(({ base64 }) => (base64 ? atob(base64) : [])).join("")).toBe("# back\r");
    },
  };
};

/** `obstacle` is what keeps this server from renaming, and `atomic` says that the file is whole at every moment. */
export const saving =
  (world, { obstacle = undefined, atomic = true } = {}) =>
  async (serial) => {
    const { folder, edit, staged } = world;
    const path = `${folder}/app.conf`;
    const [old, edited] = [60_000, serial % 2 ? 40_000 : 80_000].map((size) => randomBytes(size).toString("hex"));
    await writeFile(path, old, { mode: 0o640 });
    const file = await edit("app.conf");
    file.edit(1, [[0, old.length, edited]]);
    await world.core.editor.drafts.flush();
    const answer = async (question) => question === obstacle || expect.unreachable(question);
    const save = () => file.save(answer);
    const version = async () =>
      ["old", "edited"][[old, edited].indexOf(await readFile(path, "utf8").catch(() => ""))] ?? "damaged";

    return {
      run: async () => ({ saved: await save(), whileDown: await version() }),
      async check({ saved, whileDown }, unharmed) {
        const { dirty, failure } = file.state.getState();
        expect(unharmed ? [undefined] : [undefined, ...LINK_MESSAGES]).toContain(messageOf(failure?.error));
        expect([dirty, failure !== undefined, file.text === edited]).toEqual([!saved, !saved, true]);
        await expect.poll(staged).toEqual([]);
        const whole = saved ? ["edited"] : ["old", "edited"];
        expect(whole).toContain(await version());
        if (atomic) expect(whole).toContain(whileDown);

        if (!saved) await save();
        expect(messageOf(file.state.getState().failure?.error)).toBeUndefined();
        expect([await version(), (await stat(path)).mode & 0o777]).toEqual(["edited", 0o640]);
      },
      async checkRelaunched() {
        const { editor, store } = world.core;
        if (atomic) expect(["old", "edited"]).toContain(await version());
        await world.user.sftp();
        await expect.poll(staged).toEqual([]);
        expect(["old", "edited"]).toContain(await version());

        await expect.poll(() => editor.drafts.state.getState().waiting.length).toBe(store.drafts.ids().length);
        const reopened = editor.open(world.user, path);
        await until(reopened.state, ({ busy }) => !busy);
        expect(reopened.text === edited).toBe(true);
        if (reopened.state.getState().dirty) await reopened.save(answer);
        expect([await version(), store.drafts.ids()]).toEqual(["edited", []]);
      },
    };
  };

/**
 * For each of `sizes`, one file comes down and one goes up, which in every other round replaces a file. With `inFolders`,
 * they go as one folder each way.
 */
export const transferring =
  (world, sizes, { inFolders = false } = {}) =>
  async (serial) => {
    const { core, user, folder, session } = world;
    const contents = new Map(
      sizes.map((size, index) => [inFolders ? `${index % 3}/${size}` : `${size}`, randomBytes(size)]),
    );
    const [up, down, picked] = [`${folder}/up`, `${folder}/down`, `${world.engine.scratch}/picked/up`];
    async function write(path, bytes) {
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes);
    }
    await mkdir(up);
    for (const [name, bytes] of contents) {
      await Promise.all([write(`${down}/${name}`, bytes), write(`${picked}/${name}`, bytes)]);
      if (serial % 2) await write(`${up}/${name}`, "old");
    }

    const names = [...contents.keys()];
    world.device.toPick = inFolders ? [picked] : names.map((name) => `${picked}/${name}`);
    const chosen = await (inFolders ? world.device.pickFolder() : world.device.pick());
    const asked = [];
    const questions = {
      // A file that was written in place and rolled back has a new time, and is rightly asked about again.
      aboutFile: async (question, path) => asked.push(`${path} ${statSync(path).mtimeMs}`) && question === "exists",
      aboutExisting: async (path) => asked.push(path) && "replace",
    };
    function start() {
      if (inFolders) core.transfers.uploadFolder(user, folder, chosen, questions);
      else core.transfers.upload(user, up, chosen, questions.aboutFile);
      const files = names.map((name) => ({ path: `${down}/${name}`, size: contents.get(name).length }));
      core.transfers.download(user, inFolders ? [{ path: down, size: null, isFolder: true }] : files);
    }
    world.onLaunch = ({ transfers }) => transfers.setQuestionsOfRestored(() => questions);

    async function check() {
      const { transfers } = world.core;
      await expect.poll(() => transfers.idsIn("queued", "running"), { interval: 5, timeout: 50_000 }).toEqual([]);
      expect(asked, "no question is asked twice").toEqual([...new Set(asked)]);
      for (const id of transfers.idsIn("failed", "cancelled")) {
        const { all } = await until(transfers.state, ({ all }) => all.some((one) => one.id === id && !isActive(one)));
        expect(messageOf(all.find((one) => one.id === id).error)).toBe("Disconnected");
        expect(await world.retry({ id })).toMatchObject({ state: "done" });
      }

      const done = transfers.idsIn("done");
      for (const id of done) await transfers.save(id);
      const saved = world.device.saved.splice(0);
      const copies = inFolders ? names.map((name) => `${saved[0]}/${name}`) : saved;
      for (const [index, name] of names.entries()) {
        for (const path of [copies[index], `${up}/${name}`]) {
          expect((await readFile(path)).equals(contents.get(name)), path).toBe(true);
        }
      }
      await expect.poll(world.staged).toEqual([]);
      const onServer = await readdir(up, { recursive: true, withFileTypes: true });
      expect(onServer.filter((entry) => entry.isFile())).toHaveLength(names.length);
      expect(await world.onDevice()).toHaveLength(saved.length);

      for (const id of done) transfers.remove(id);
      expect([world.core.store.transfers.all(), world.core.store.transferPlans.ids()]).toEqual([[], []]);
      await expect.poll(world.onDevice, { interval: 2 }).toEqual([]);
      await Promise.all([up, down, picked].map((path) => rm(path, { recursive: true })));
    }

    // A transfer outlasts its connection, so `run` ends with the first of the two.
    const lost = () => until(session.status, ({ state }) => state !== "open");
    return { run: () => Promise.race([world.transfer(inFolders ? 2 : 2 * names.length, start), lost()]), check };
  };

export const tunnelling = (tunnels) => () => {
  const sent = randomBytes(400_000);
  const run = () =>
    Promise.all(
      tunnels.map(({ dial }) => {
        const { socket, echo } = dial();
        socket.end(sent);
        return echo;
      }),
    );
  return {
    run,
    async check(echoes = [], unharmed = false) {
      for (const echo of echoes) expect(echo.equals(sent.subarray(0, unharmed ? Infinity : echo.length))).toBe(true);
      for (const { status } of tunnels) await expect.poll(status).toMatchObject({ state: "active" });
      for (const echo of await run()) expect(echo.equals(sent)).toBe(true);
    },
  };
};
