import { lowerCaseHost, parseAddress } from "~/addresses/address";
import { isNone } from "~/addresses/ssh-command";
import { hostField } from "~/store/fields";
import { DEFAULT_PORT, type Host } from "~/store/hosts";
import { MOST_JUMPS } from "../limits";
import type { Reason } from "../plan";
import { expandTokens, isOn } from "./directives";
import { readPort } from "./forwards";
import { isMisread, type Line } from "./lines";
import type { Resolved, Resolver } from "./resolver";

/** A stop is one machine on the way. Its label may be too long for a record. */
export interface Stop extends Pick<Host, "label" | "host" | "port" | "username"> {
  alias: string;
  settings: Resolved;
  /** A jump host that the config does not define has its address from this saved host of the same name. */
  saved?: Host;
  /** This line names a jump host that neither the config nor a saved host defines, and that has no domain. */
  undefinedAt?: Line;
}

/** A refusal says why an alias is left out, and names the line to blame if that is not the alias's own. */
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

/** Lists the machines that `ssh alias` connects to, in order, ending with the alias itself. */
export function routeOf(
  resolver: Resolver,
  alias: string,
  findSaved: (label: string) => Host | undefined,
): Stop[] | Refusal {
  if (isMisread(alias)) return { reason: "notUtf8" };
  const route: Stop[] = [];
  let hops: Hop[] = [{ text: alias, alias }];
  let jumpLine: Line | undefined;
  let namingLine: Line | undefined;
  const refuse = (reason: Reason, line?: Line): Refusal =>
    jumpLine ? { reason: "noJumpHost", line: jumpLine } : { reason, line };

  for (let hop; (hop = hops.pop());) {
    if (route.length + hops.length > MOST_JUMPS) return { reason: "jumpLoop", line: jumpLine };
    const settings = resolver.resolve(hop.alias);
    const { hostname, user, port, proxyjump } = settings.options;
    const invalid = [hostname, user, port, proxyjump].find((option) => option && !option.value);
    if (invalid) return refuse(invalid.unknown ?? "badSetting", invalid.line);
    if (!jumpLine && !settings.isSpelledOut) return refuse("neverApplies");
    const isUndefined = !settings.isSpelledOut && !hostname;
    const namesake = isUndefined ? findSaved(hop.alias) : undefined;
    // A full address needs no saved host to define it, so the config's patterns go on applying to it.
    const saved = hasDomain(hop.alias) && namesake?.host === settings.address ? undefined : namesake;
    const host = saved?.host ?? hostField.safeParse(settings.address).data;
    if (!host) return refuse("badAddress", hostname?.line);
    const { canonicaldomains, canonicalizehostname } = settings.options;
    if (canonicaldomains && isOn(canonicalizehostname) && !saved && !hasDomain(host)) {
      return refuse("canonicalName", canonicaldomains.line);
    }

    const stop: Stop = {
      label: [...hops, hop].map(({ text }) => text).join(" → "),
      host,
      port: hop.port ?? saved?.port ?? Number(port?.value ?? DEFAULT_PORT),
      username: hop.username ?? saved?.username ?? resolver.userOf(settings),
      alias: hop.alias,
      settings,
      saved,
      undefinedAt: isUndefined && !saved && !hasDomain(host) ? namingLine : undefined,
    };
    route.unshift(stop);

    // Only the first hop of a list goes by its own ProxyJump. Each other one is reached through the hop before it.
    if (hops.length > 0 || saved || !proxyjump?.value || isNone(proxyjump.value)) continue;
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
    namingLine = proxyjump.line;
    jumpLine ??= namingLine;
  }
  return route;
}

function hasDomain(address: string): boolean {
  return /[.:]|^localhost$/.test(address);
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
