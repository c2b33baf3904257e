import { hostField } from "~/store/fields";
import { withoutInvisibleMarks } from "~/utils/plain-text";
import {
  type Address,
  isNone,
  parseDestination,
  parseProxyCommand,
  parseSshArguments,
  splitCommand,
} from "./ssh-command";

export interface RoutedAddress extends Address {
  /** An `ssh` command names these jump hosts, in dialling order. They are `unknown` if it uses another kind of proxy. */
  jumps?: Address[] | "unknown";
}

/** Reads `host`, `user@host:2222`, `[::1]:22`, `ssh://user@host` or a whole `ssh` command. It validates nothing. */
export function parseAddress(input: string): RoutedAddress {
  // NFKC turns the full-width `：` and `＠` of a Chinese keyboard into plain ones.
  const text = withoutInvisibleMarks(input.normalize("NFKC")).replace(/\s+/g, " ").trim();
  const command = /^(?:\$ ?)?ssh (?!@|:[^:])(.*)$/i.exec(text)?.[1];
  const address = command ? parseCommand(command) : parseDestination(text.replace(/ ?([@:]) ?/g, "$1"));
  return { ...address, host: lowerCaseHost(address.host) };
}

function parseCommand(command: string): RoutedAddress {
  // Web pages and phone keyboards turn the hyphen of a flag into a dash.
  const words = splitCommand(command.replace(/ ?@ ?/g, "@").replace(/[\u2010-\u2015\u2212]/g, "-"));
  const { destination, options } = parseSshArguments(words);
  const address = { ...destination, host: options.get("hostname") ?? destination.host };
  // Whichever of the two settings comes first shuts the other out.
  const [keyword, value = ""] = [...options].find(([name]) => name === "proxyjump" || name === "proxycommand") ?? [];
  if (!keyword) return address;
  if (isNone(value)) return { ...address, jumps: [] };
  if (keyword === "proxyjump") return { ...address, jumps: value.split(",").map(parseDestination) };

  const proxy = parseProxyCommand(splitCommand(value));
  if (!proxy) return { ...address, jumps: "unknown" };
  const { host, port } = proxy.target;
  return {
    ...address,
    host: host.replaceAll("%h", () => address.host),
    port: port === "%p" ? address.port : port,
    jumps: proxy.jumps.map(parseDestination),
  };
}

/** An IPv6 zone names an interface, and keeps its case. */
export function lowerCaseHost(host: string): string {
  return host.replace(/^[^%]*/, (name) => name.toLowerCase());
}

/** Writes `host:port`, with an IPv6 address in brackets. */
export function formatEndpoint(host: string, port: number): string {
  return `${host.includes(":") ? `[${host}]` : host}:${port}`;
}

export function formatAddress({ username, host, port }: { username: string; host: string; port: number }): string {
  return `${username}@${formatEndpoint(host, port)}`;
}

/** Tells whether one edit of the Host field brought a whole address, rather than a key press or a suggested word. */
export function isPastedAddress(before: string, after: string): boolean {
  const replaced = before.trim() === "" || (!after.includes(before.trim()) && !isOneEdit(before, after));
  return replaced && after.length > 1 && hostField.safeParse(parseAddress(after).host).success;
}

function isOneEdit(before: string, after: string): boolean {
  const [short, long] = before.length < after.length ? [before, after] : [after, before];
  const at = long.split("").findIndex((character, index) => character !== short[index]);
  return long.slice(at + 1) === short.slice(at);
}
