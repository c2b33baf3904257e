import type { ForwardRequest } from "~/ssh/forward";
import { hostField, portField, typedNumber } from "~/store/fields";
import { tunnelSchema } from "~/store/tunnels";
import type { Reason } from "../plan";

const typedPort = typedNumber(portField);
const bindPortField = tunnelSchema.options[0].shape.bindPort;

/** This matches `port`, `host:port` or `[address]:port`. */
const ENDPOINT = /^(?:(?:\[([^\]]*)\]|([^:]*)):)?([^:]*)$/;

export function readPort(text: string | undefined): number | undefined {
  return typedPort.safeParse(text).data;
}

/** A forward that comes with a reason is imported, but not quite as written. */
export function readForward(
  type: ForwardRequest["type"],
  words: string[],
): { forward?: ForwardRequest; reason?: Reason } {
  if (words.some((word) => word.includes("/"))) return { reason: "socket" };
  if (type === "remote" && words.length === 1) return { reason: "remoteSocks" };
  if (words.length !== (type === "dynamic" ? 1 : 2)) return { reason: "badValue" };

  const bind = readEndpoint(words[0]);
  const bindPort = bind.port === "0" ? 0 : readPort(bind.port);
  if (bindPort === undefined) return { reason: "badValue" };
  if (!bindPortField.safeParse(bindPort).success) return { reason: "lowPort" };
  const reason = /^(?:localhost|127\.0\.0\.1)$/i.test(bind.host ?? "localhost") ? undefined : "bindAddress";
  if (type === "dynamic") return { forward: { type, bindPort }, reason };

  const destination = readEndpoint(words[1]);
  const destHost = hostField.safeParse(destination.host).data;
  const destPort = readPort(destination.port);
  return destHost && destPort ? { forward: { type, bindPort, destHost, destPort }, reason } : { reason: "badValue" };
}

function readEndpoint(text = ""): { host?: string; port?: string } {
  const [, bracketed, host = bracketed, port] = ENDPOINT.exec(text) ?? [];
  return { host, port };
}
