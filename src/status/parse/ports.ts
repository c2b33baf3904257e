import type { ListeningPort } from "../sample";
import { type Parts, plainName } from "./parts";

/** `ss` has a column for the state before the two queues, and `netstat` does not. */
const ROW = /^(tcp|udp)6?\s+(?:[A-Z]+\s+)?\d+\s+\d+\s+(\S+):(\d+)\s(.*)$/;
const PROGRAM = /users:\(\("(.*?)",(?:pid=)?\d|\s\d+\/([^\s:]+)/;

export function parsePorts({ ports, portsFailed }: Parts): ListeningPort[] | undefined {
  if (!ports || portsFailed) return undefined;
  const distinct = new Map<string, ListeningPort>();
  for (const line of ports) {
    const [, protocol, host = "", port, rest = ""] = ROW.exec(line) ?? [];
    if (protocol !== "tcp" && protocol !== "udp") continue;
    // netstat and older versions of ss do not say whether `::` takes IPv4 too. Unless it has an IPv4 twin, it usually does.
    const address = host === "::" ? "*" : host.replace(/[[\]]|%[^\]]*/g, "");
    const [, fromSs, fromNetstat] = PROGRAM.exec(rest) ?? [];
    const program = plainName(fromSs ?? fromNetstat ?? "") || undefined;
    distinct.set(`${protocol} ${address} ${port}`, { protocol, address, port: Number(port), program });
  }
  // Most programs listen once for each version of IP, which is one row to a reader.
  const hasIpv4Twin = ({ protocol, address, port }: ListeningPort): boolean =>
    ((address === "::" || address === "*") && distinct.has(`${protocol} 0.0.0.0 ${port}`)) ||
    (address === "::1" && distinct.has(`${protocol} 127.0.0.1 ${port}`));
  return [...distinct.values()]
    .filter((each) => !hasIpv4Twin(each))
    .sort((a, b) => Number(a.protocol === "udp") - Number(b.protocol === "udp") || a.port - b.port);
}
