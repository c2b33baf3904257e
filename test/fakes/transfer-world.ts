import { onTestFinished, vi } from "vitest";
import { createTestCore } from "./core";
import { connectToFakeFiles } from "./remote-files";
import { MemoryKeyValue } from "./services";

export const HOME = "/home/demo";

/** Gives a core on files in memory and a fake clock, whose transfers can be cut and whose app can be ended. */
export async function openTransferWorld() {
  const files = await connectToFakeFiles();
  const { sftp, server } = files;
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const world = {
    ...files,
    /** These are the offsets from which copies have begun. */
    starts: [],
    asked: [],
    choice: "replace",
    questions: {
      aboutFile: async (question) => world.asked.push(question) > 0,
      aboutExisting: async (_, taken) => (world.asked.push(taken), world.choice),
    },
    /** Lets time pass, and resolves with the newest row. */
    async pass(ms = 200) {
      await vi.advanceTimersByTimeAsync(ms);
      return world.core.transfers.state.getState().all[0];
    },
    /** Loses the connection when half of the next copy of a matching path is done. It is made again after 2 seconds. */
    cutHalfWay(pattern = /./) {
      let steps = 0;
      sftp.beforeStep = ({ method, path }) => {
        if (method !== "copy" || !pattern.test(path) || ++steps !== 3) return undefined;
        server.dropLinks();
        return new Promise(() => {});
      };
    },
    /** Ends the app while it waits for something, and starts it again on what it has stored. */
    relaunch() {
      const now = Date.now();
      vi.clearAllTimers().setSystemTime(now);
      const { services } = world.core;
      const keyValue = Object.assign(new MemoryKeyValue(), { entries: new Map(services.keyValue.entries) });
      world.core = createTestCore({ ...services, keyValue });
      world.core.transfers.setQuestionsOfRestored(() => world.questions);
      return world.pass();
    },
    /** Gives the text of each file on the device, by its path within its own folder of the cache. */
    onDevice: () =>
      Object.fromEntries(
        [...sftp.device].map(([path, bytes]) => [path.split("/").slice(3).join("/"), new TextDecoder().decode(bytes)]),
      ),
  };

  const open = server.script.sftp;
  server.script.sftp = (...args) => {
    const client = open(...args);
    const copy = (request, ...rest) => (
      world.starts.push(request.resume?.bytesDone ?? 0),
      client.copy(request, ...rest)
    );
    return { ...client, copy };
  };
  return world;
}
