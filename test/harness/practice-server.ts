import { rm } from "node:fs/promises";
import { startPracticeProcess } from "../../dev/processes/practice-server";
import type { PracticeEvent, PracticeOptions } from "../../dev/processes/practice-settings";
import { tempFolder } from "./temp-folder";

export type PracticeServer = Awaited<ReturnType<typeof startPracticeServer>>;

/** Starts a practice server with a home and a host key of its own, both deleted by `stop`. */
export async function startPracticeServer(options: PracticeOptions = {}) {
  const folder = await tempFolder();
  const events: PracticeEvent[] = [];
  let connections = 0;
  function start() {
    connections = 0;
    return startPracticeProcess(folder.path, options, (event) => {
      events.push(event);
      connections += { connect: 1, disconnect: -1 }[event.type] ?? 0;
    });
  }
  let running = await start();

  const eventsOf = <Type extends PracticeEvent["type"]>(type: Type) =>
    events.filter((event): event is Extract<PracticeEvent, { type: Type }> => event.type === type);

  const controls = {
    /** All that the server has reported, across restarts. Events arrive on their own pipe, so poll for them. */
    events,
    eventsOf,
    connectionCount: () => connections,
    /** The bytes that shells and commands were sent. It needs `recordInput`. */
    input: () => Buffer.concat(eventsOf("input").map(({ base64 }) => Buffer.from(base64, "base64"))),
    /** Takes the server down and keeps its files, for a later `restart`. */
    shutDown: () => running.stop(),
    /** Drops every connection and starts again on the same port, with any options changed. */
    async restart({ newKey = false, ...changes }: PracticeOptions & { newKey?: boolean } = {}): Promise<void> {
      await running.stop();
      if (newKey) await rm(running.keyFolder, { recursive: true });
      options = { ...options, port: running.port, password: running.password, ...changes };
      running = await start();
      Object.assign(server, running, controls);
    },
    async stop() {
      await running.stop();
      await folder.remove();
    },
  };
  const server = { ...running, ...controls };
  return server;
}
