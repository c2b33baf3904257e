import { lowerCaseHost, parseAddress } from "~/addresses/address";
import { isNone } from "~/addresses/ssh-command";
import { hostField } from "~/store/fields";
import { DEFAULT_KEEP_ALIVE_SEC, DEFAULT_PORT, type Host } from "~/store/hosts";
import { MOST_JUMPS } from "../limits";
import type { Reason } from "../plan";
import { expandTokens } from "./directives";
import { readPort } from "./forwards";
import type { Line } from "./lines";
import { canonicalizes, type Resolved, type Resolver } from "./resolver";

/** One machine on the way. Its label may be too long for a record. */
export type Stop = Pick<Host, "label" | "host" | "port" | "username" | "authMethod" | "keepAliveSec">;

/** Why an alias is left out, and the line to blame if it is not the alias's own. */
interface Refusal {
  reason: Reason;
  line?: Line;
}

interface Hop {
  text: string;
  alias: string;
  username?: string;
  port?: number;
}

/** The machines that `ssh alias` connects to, in order, ending with the alias itself. */
export function routeOf(resolver: Resolver, alias: string): Stop[] | Refusal {
  const route: Stop[] = [];
  let hops: Hop[] = [{ text: alias, alias }];
  let jumpLine: Line | undefined;
  const refuse = (reason: Reason, line?: Line): Refusal =>
    jumpLine ? { reason: "noJumpHost", line: jumpLine } : { reason, line };

  for (let hop; (hop = hops.pop());) {
    if (route.length + hops.length > MOST_JUMPS) return { reason: "jumpLoop", line: jumpLine };
    const settings = resolver.resolve(hop.alias);
    const { hostname, user, port, proxyjump, keepAlive, usesKey } = settings.options;
    const invalid = [hostname, user, port, proxyjump].find((option) => option && !option.value);
    if (invalid) return refuse(invalid.unknown ?? "badSetting", invalid.line);
    const host = hostField.safeParse(settings.address).data;
    if (!host) return refuse("badAddress", hostname?.line);
    const incomplete = whyIncomplete(settings);
    if (incomplete) return refuse(incomplete.reason, incomplete.line);

    const stop: Stop = {
      label: [...hops, hop].map(({ text }) => text).join(" → "),
      host,
      port: hop.port ?? Number(port?.value ?? DEFAULT_PORT),
      username: hop.username ?? resolver.userOf(settings),
      authMethod: usesKey ? "key" : "password",
      keepAliveSec: Number(keepAlive?.value ?? DEFAULT_KEEP_ALIVE_SEC),
    };
    route.unshift(stop);

    // Only the first hop of a list goes by its own ProxyJump. Each other one is reached through the hop before it.
    if (hops.length > 0 || !proxyjump?.value || isNone(proxyjump.value)) continue;
    const tokens = { h: host, n: hop.alias, p: String(stop.port), r: stop.username };
    const next = proxyjump.value.split(",", MOST_JUMPS + 1).map((written) => readHop(written, tokens));
    if (!next.every((each) => each !== undefined)) return refuse("badSetting", proxyjump.line);
    if (proxyjump.target) {
      const targetHost = hostField.safeParse(expandTokens(proxyjump.target.host, tokens)).data;
      const targetPort = readPort(expandTokens(proxyjump.target.port, tokens));
      if (!targetHost || !targetPort) return refuse("badSetting", proxyjump.line);
      stop.host = lowerCaseHost(targetHost);
      stop.port = targetPort;
    }
    hops = next;
    jumpLine ??= proxyjump.line;
  }
  return route;
}

/** Refuses a name with no domain, where ssh would complete it from DNS or from a file that is not here. */
function whyIncomplete(settings: Resolved): Refusal | undefined {
  const { hostname, include, canonicaldomains } = settings.options;
  if (/[.:]|^localhost$/.test(settings.address)) return undefined;
  if (include && !hostname) return { reason: "inInclude", line: include.line };
  if (canonicaldomains && canonicalizes(settings)) return { reason: "canonicalName", line: canonicaldomains.line };
  return undefined;
}

/** Reads `[user@]host[:port]`, or the same as an `ssh://` address. The host keeps its letter case, as it may be an alias. */
function readHop(written: string, tokens: Record<string, string>): Hop | undefined {
  const authority = /^ssh:\/\/([^/]*)\/?$/.exec(written)?.[1];
  const text = authority ?? expandTokens(written, tokens) ?? "";
  const at = text.lastIndexOf("@");
  const [, bracketed, alias = bracketed, digits] =
    /^(?:\[([^\]]+)\]|([^:]+))(?::(.*))?$/.exec(text.slice(at + 1)) ?? [];
  const username = (authority ? parseAddress(written).username : text.slice(0, Math.max(at, 0)))?.trim();
  const port = digits ? readPort(digits) : undefined;
  if (!alias || (digits && !port) || (at >= 0 && !username)) return undefined;
  return { text, alias, port, username: username || undefined };
}
