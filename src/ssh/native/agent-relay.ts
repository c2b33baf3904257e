import { fromUint8Array, toUint8Array } from "js-base64";
import type { Agent } from "../transport";
import type { EngineObject } from "./engine-object";
import type { ConnectionEvent } from "./methods";

/** This class hands the messages of a connection's agent channels to an agent, and sends its replies. */
export class AgentRelay {
  private agent: Agent | undefined;
  private readonly waiting = new Map<number, AbortController>();

  constructor(private readonly connection: EngineObject) {}

  start(agent: Agent): Promise<void> {
    this.agent = agent;
    return this.connection.call("connection.forwardAgent");
  }

  /** It never rejects, since a reply can only fail once the connection has ended. */
  async answer({ data: { channel, message }, question }: Extract<ConnectionEvent, { kind: "agent" }>): Promise<void> {
    if (!this.agent) return;
    const request = new AbortController();
    this.waiting.set(channel, request);
    const answer = fromUint8Array(await this.agent(toUint8Array(message), request.signal));
    this.waiting.delete(channel);
    await this.connection.call("connection.answer", { question, answer }).catch(() => {});
  }

  abort(channel: number): void {
    this.waiting.get(channel)?.abort();
  }

  abortAll(): void {
    for (const request of this.waiting.values()) request.abort();
  }
}
