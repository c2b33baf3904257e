import type { HostCommand } from "~/sandbox/protocol";
import { listenToApp } from "../bridge";
import { type PluginWorker, startWorker } from "./worker";

const workers = new Map<number, PluginWorker>();

listenToApp<HostCommand>((command) => {
  const { run } = command;
  switch (command.type) {
    case "start":
      return workers.set(run, startWorker(command));
    case "reply":
      return workers.get(run)?.reply(command.reply);
    case "stop":
      workers.get(run)?.stop();
      return workers.delete(run);
  }
});
