import { isNone, parseProxyCommand, type ProxyRoute } from "~/addresses/ssh-command";
import type { ForwardRequest } from "~/ssh/forward";
import { hostSchema } from "~/store/hosts";
import type { Reason } from "../plan";
import { readForward, readPort } from "./forwards";
import { isMisread, type Line } from "./lines";

/** For each of these the first value wins. */
export type OptionName =
  | "hostname"
  | "user"
  | "port"
  | "proxyjump"
  | "keepAlive"
  | "hostkeyalias"
  | "forwardagent"
  | "identitiesonly"
  | "pubkeyauthentication"
  | "preferredauthentications"
  | "clearallforwardings"
  | "canonicalizehostname"
  | "canonicaldomains"
  | (typeof ALGORITHM_OPTIONS)[number];

export const ALGORITHM_OPTIONS = [
  "ciphers",
  "hostkeyalgorithms",
  "kexalgorithms",
  "macs",
  "pubkeyacceptedalgorithms",
  "pubkeyacceptedkeytypes",
] as const;

/** These options decide which machine a host is. */
export const ROUTE_OPTIONS: OptionName[] = ["hostname", "port", "proxyjump"];

export interface Option {
  /** The value is undefined when it is not valid. It still wins, so that no host quietly falls back on another address. */
  value: string | undefined;
  line: Line;
  /** This says why a well-formed line has no value. */
  unknown?: Reason;
  /** A `ProxyCommand` has its last jump host connect to this address. */
  target?: ProxyRoute["target"];
}

interface Directive {
  option?: [OptionName, Option];
  forward?: ForwardRequest;
  /** The line names a key or a certificate. Such lines add up, as forwards do. */
  namesKeyFile?: boolean;
  /** This says why the line is not imported as written. */
  reason?: Reason;
}

const LONGEST_VALUE = 1024;
const LONGEST_KEEP_ALIVE = hostSchema.shape.keepAliveSec.maxValue ?? 0;
const SECONDS: Record<string, number> = { m: 60, h: 3600, d: 86_400, w: 604_800 };

/** These are the algorithms that a host's legacy setting adds, and that ssh too uses only when a config asks. */
const LEGACY_ALGORITHM = /^(?:ssh-rsa|diffie-hellman-.*-sha1|(?:aes128|3des)-cbc|hmac-sha1(?:-96)?)$/;

export function isOn(option: Option | undefined): boolean {
  return option?.value !== undefined && !isOff(option);
}

export function isOff(option: Option | undefined): boolean {
  return option?.value === "no" || option?.value === "false";
}

/** Tells whether one of the `ALGORITHM_OPTIONS` allows a legacy algorithm. A list that starts with `-` removes them. */
export function allowsLegacy(option: Option | undefined): boolean {
  const list = option?.value ?? "";
  return !list.startsWith("-") && list.split(/[+^,]/).some((name) => LEGACY_ALGORITHM.test(name));
}

/** Tells what a line inside a block means to Whelk. */
export function readDirective(line: Line): Directive {
  const { keyword, words } = line;
  const [first = ""] = words;
  const word = words.length === 1 && first.length <= LONGEST_VALUE ? first.trim() : "";
  const set = (name: OptionName, value: string | undefined, reason?: Reason): Directive => ({
    option: [name, { value: value || undefined, line }],
    reason: value ? reason : "badValue",
  });

  switch (keyword) {
    case "hostname":
    case "user":
    case "proxyjump":
      return isMisread(word)
        ? { option: [keyword, { value: undefined, line, unknown: "notUtf8" }] }
        : set(keyword, word);
    case "hostkeyalias":
      return set(keyword, hostSchema.shape.hostKeyAlias.safeParse(word.toLowerCase()).data);
    case "forwardagent":
    case "pubkeyauthentication":
    case "preferredauthentications":
      return set(keyword, word.toLowerCase());
    case "port":
      return set(keyword, readPort(word)?.toString());
    case "clearallforwardings":
    case "identitiesonly":
      return set(keyword, /^(?:yes|true|no|false)$/.exec(word.toLowerCase())?.[0]);
    case "serveraliveinterval": {
      const seconds = readSeconds(word.toLowerCase());
      if (seconds === undefined) return { reason: "badValue" };
      const kept = Math.min(seconds, LONGEST_KEEP_ALIVE);
      return set("keepAlive", String(kept), kept < seconds ? "longKeepAlive" : undefined);
    }
    case "localforward":
      return readForward("local", words);
    case "remoteforward":
      return readForward("remote", words);
    case "dynamicforward":
      return readForward("dynamic", words);
    case "proxycommand": {
      // This shares its option with ProxyJump, because whichever of the two comes first shuts the other out.
      if (isNone(word)) return set("proxyjump", word);
      const proxy = line.text.length <= LONGEST_VALUE ? parseProxyCommand(words) : undefined;
      if (proxy) return { option: ["proxyjump", { value: proxy.jumps.join(","), line, target: proxy.target }] };
      return { option: ["proxyjump", { value: undefined, line, unknown: "proxyCommand" }], reason: "command" };
    }
    case "canonicalizehostname":
    case "canonicaldomains":
      return set(keyword, first.toLowerCase(), "unsupported");
    case "identityfile":
    case "certificatefile":
      return word ? { namesKeyFile: true } : { reason: "badValue" };
    case "userknownhostsfile":
      return {};
    case "localcommand":
    case "remotecommand":
    case "knownhostscommand":
      return { reason: "command" };
    default: {
      const algorithms = ALGORITHM_OPTIONS.find((name) => name === keyword);
      if (algorithms) return set(algorithms, word, allowsLegacy({ value: word, line }) ? undefined : "unsupported");
      // A keyword with stray marks on it, such as `HostName:`, must not leave its host with a default in its place.
      const garbled = /\W/.test(keyword) && ROUTE_OPTIONS.find((name) => keyword.includes(name.replace("jump", "")));
      return garbled ? set(garbled, undefined) : { reason: "unsupported" };
    }
  }
}

/** Reads `90`, `90s` or `1m30s`. */
function readSeconds(text: string): number | undefined {
  const parts = [...text.matchAll(/(\d+)([smhdw]?)/g)];
  if (!text || parts.map(([part]) => part).join("") !== text) return undefined;
  return parts.reduce((sum, [, count, unit = ""]) => sum + Number(count) * (SECONDS[unit] ?? 1), 0);
}

/** Replaces `%h` and the like. It gives undefined if `text` has a token that `tokens` lacks, or grows beyond any address. */
export function expandTokens(text: string, tokens: Record<string, string>): string | undefined {
  let expanded = "";
  for (const [part, letter] of text.matchAll(/%(.?)|[^%]+/g)) {
    const value = letter === undefined ? part : letter === "%" ? letter : tokens[letter];
    if (value === undefined || expanded.length + value.length > LONGEST_VALUE) return undefined;
    expanded += value;
  }
  return expanded;
}
