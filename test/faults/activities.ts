// What the user is doing when the link fails, in the form that `playMishaps` takes.
import { randomBytes } from "node:crypto";
import { readFile, rm, stat, writeFile } from "node:fs/promises";
import { expect } from "vitest";
import { hasEnded } from "~/connections/status";
import { messageOf, until } from "./world";

const LINK_MESSAGES = ["Connection lost", "Disconnected"];

export const connecting =
  ({ session, server }) =>
  async () => {
    session.disconnect();
    await expect.poll(server.connectionCount).toBe(0);
    return {
      run() {
        session.connect();
        return until(session.status, ({ state }) => state === "open" || hasEnded(state));
      },
      async check({ failure }) {
        expect([undefined, "Connection lost"]).toContain(messageOf(failure));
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

/** For each of `sizes`, one file comes down and one goes up, which in every other round replaces a file. */
export const transferring = (world, sizes) => async (serial) => {
  const { core, user, folder } = world;
  const old = serial % 2 ? Buffer.from("old") : undefined;
  const [contents, picked, remote] = [new Map(), [], []];
  for (const size of sizes) {
    const bytes = randomBytes(size);
    const [up, down] = [`${folder}/up-${size}`, `${folder}/down-${size}`];
    contents.set(up, bytes).set(down, bytes);
    await Promise.all([writeFile(down, bytes), old && writeFile(up, old)]);
    picked.push(await world.pick(`up-${size}`, bytes));
    remote.push({ path: down, size });
  }

  async function version(transfer) {
    const path = transfer.direction === "up" ? transfer.remotePath : await world.pathOf(transfer);
    const found = path && (await readFile(path).catch(() => undefined));
    if (found?.equals(contents.get(transfer.remotePath))) return "whole";
    return (old && path ? found?.equals(old) : !found) ? "untouched" : "damaged";
  }

  return {
    run: () =>
      world.transfer(contents.size, () => {
        core.transfers.upload(user, folder, picked, async (question) => question === "exists");
        core.transfers.download(user, remote);
      }),
    async check(ended, unharmed) {
      await expect.poll(world.staged).toEqual([]);
      const downloaded = ended.filter(({ direction, state }) => direction === "down" && state === "done");
      expect(await world.onDevice()).toHaveLength(downloaded.length);

      for (const transfer of ended) {
        if (transfer.state !== "done") {
          expect(unharmed ? [] : LINK_MESSAGES).toContain(messageOf(transfer.error));
          // An upload is whole if only the reply to its rename was lost.
          expect(await version(transfer)).not.toBe("damaged");
          expect(await world.retry(transfer)).toMatchObject({ state: "done" });
        }
        expect(await version(transfer)).toBe("whole");
        core.transfers.remove(transfer.id);
        await rm(transfer.remotePath);
      }
      await world.clearDevice();
    },
    async checkRelaunched() {
      await world.user.sftp();
      await expect.poll(world.staged).toEqual([]);
      for (const remotePath of sizes.map((size) => `${folder}/up-${size}`)) {
        expect(await version({ direction: "up", remotePath })).not.toBe("damaged");
        await rm(remotePath, { force: true });
      }
      await world.clearDevice();
    },
  };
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
