import { DETAIL_LENGTH } from "~/sandbox/limits";
import type { WorkerMessage } from "~/sandbox/messages";
import type { HostCommand, HostEvent, Reply } from "~/sandbox/protocol";
import { postToApp } from "../bridge";
import { createBudget } from "./budget";
import { workerScript } from "./script";

const post = postToApp<HostEvent>;

export interface PluginWorker {
  reply(reply: Reply): void;
  stop(): void;
}

/** A Worker made from a blob inherits this page's policy, and so has no network. */
export function startWorker({ run, source, command }: Extract<HostCommand, { type: "start" }>): PluginWorker {
  const url = URL.createObjectURL(new Blob([workerScript(source, command)], { type: "text/javascript" }));
  const worker = new Worker(url);
  const spend = createBudget();

  function stop() {
    worker.onmessage = worker.onerror = null;
    worker.terminate();
    URL.revokeObjectURL(url);
  }

  function pass(data: string) {
    const code = spend(data);
    if (!code) return post({ type: "message", run, data });
    stop();
    post({ type: "cutOff", run, code });
  }

  worker.onmessage = ({ data }: MessageEvent<string>) => pass(data);
  worker.onerror = (event) => {
    event.preventDefault();
    // A Worker that could not start at all gives a bare Event.
    const { message = "", lineno } = event as Partial<ErrorEvent>;
    const detail = message.slice(0, DETAIL_LENGTH);
    pass(JSON.stringify({ type: "failed", code: "threw", detail, line: lineno || undefined } satisfies WorkerMessage));
  };
  return { reply: (reply) => worker.postMessage(reply), stop };
}
