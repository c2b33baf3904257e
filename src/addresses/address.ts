import { hostField } from "~/store/fields";
import { withoutInvisibleMarks } from "~/utils/plain-text";

export interface Address {
  host: string;
  /** As written: the form checks its range. */
  port?: string;
  username?: string;
}

/** A word of `ssh` flags that ends in one taking a value, such as `-p`, `-p22` or `-vAi`. */
const FLAG_WITH_VALUE = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;

/** Reads `host`, `user@host:2222`, `[::1]:22`, `ssh://user@host` or a whole `ssh` command. It validates nothing. */
export function parseAddress(input: string): Address {
  // NFKC turns the full-width `：` and `＠` of a Chinese keyboard into plain ones.
  const text = withoutInvisibleMarks(input.normalize("NFKC")).replace(/\s+/g, " ").trim();
  const command = /^(?:\$ ?)?ssh (?!@|:[^:])(.*)$/i.exec(text)?.[1];
  return command ? parseCommand(command) : parseDestination(text.replace(/ ?([@:]) ?/g, "$1"));
}

function parseCommand(command: string): Address {
  const words = (command.replace(/ ?@ ?/g, "@").match(/(?:"[^"]*"|'[^']*'|\S)+/g) ?? []).map((word) =>
    word.replace(/["']/g, ""),
  );
  const options: Omit<Address, "host"> = {};
  let destination: string | undefined;

  for (let word; (word = words.shift()) !== undefined;) {
    if (!word.startsWith("-")) {
      if (destination) break;
      destination = word;
    }
    const [, flag, attached] = FLAG_WITH_VALUE.exec(word) ?? [];
    if (!flag) continue;
    const argument = attached || (words.shift() ?? "");
    const [name, value = ""] = flag === "o" ? argument.split(/[= ]+/) : [flag, argument];
    if (/^(?:p|port)$/i.test(name ?? "")) options.port ??= value;
    if (name === "l" || name?.toLowerCase() === "user") options.username ??= value;
  }
  return { ...parseDestination(destination ?? ""), ...options };
}

function parseDestination(text: string): Address {
  const authority = /^(?:ssh|sftp):\/\/([^/?#]*)/i.exec(text)?.[1];
  const target = authority ?? text;
  const at = target.lastIndexOf("@");
  // What follows a colon is a password, which must never end up in a stored field.
  const user = target.slice(0, Math.max(at, 0)).replace(authority ? /[:;].*/ : /:.*/, "");
  const place = target.slice(at + 1).replace(/:[/~].*$/, "");
  const [, host = place, port] = /^\[(.*)\](?::(.*))?$/.exec(place) ?? /^([^:]*):([^:]*)$/.exec(place) ?? [];

  return {
    host: lowerCaseHost(host),
    ...(port && { port }),
    ...(user && { username: authority ? decodeUser(user) : user }),
  };
}

function decodeUser(user: string): string {
  try {
    return decodeURIComponent(user);
  } catch {
    return user;
  }
}

/** An IPv6 zone names an interface, and keeps its case. */
export function lowerCaseHost(host: string): string {
  return host.replace(/^[^%]*/, (name) => name.toLowerCase());
}

/** `host:port`, with an IPv6 address in brackets. */
export function formatEndpoint(host: string, port: number): string {
  return `${host.includes(":") ? `[${host}]` : host}:${port}`;
}

export function formatAddress({ username, host, port }: { username: string; host: string; port: number }): string {
  return `${username}@${formatEndpoint(host, port)}`;
}

/** Whether one edit of the Host field brought a whole address, rather than a key press or a suggested word. */
export function isPastedAddress(before: string, after: string): boolean {
  const replaced = before.trim() === "" || (!after.includes(before.trim()) && !isOneEdit(before, after));
  return replaced && after.length > 1 && hostField.safeParse(parseAddress(after).host).success;
}

function isOneEdit(before: string, after: string): boolean {
  const [short, long] = before.length < after.length ? [before, after] : [after, before];
  const at = long.split("").findIndex((character, index) => character !== short[index]);
  return long.slice(at + 1) === short.slice(at);
}
