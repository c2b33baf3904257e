export interface Address {
  host: string;
  /** The port is the text that was written, which the caller still has to check. */
  port?: string;
  username?: string;
}

/** What the arguments of `ssh` say about the machine that it reaches. */
interface SshArguments {
  destination: Address;
  /** Each setting has its first value here, under its config keyword in lower case or else its flag, such as `-W`. */
  options: Map<string, string>;
  remoteCommand: string[];
}

/** A `ProxyCommand` that does the work of `ProxyJump`. Tokens such as `%h` are still in it. */
export interface ProxyRoute {
  /** The jump hosts are in the order in which they are dialled, each written as for `ProxyJump`. */
  jumps: string[];
  /** The last jump host connects to this address, which need not be the host's own. */
  target: { host: string; port: string };
}

/** This matches a word of flags whose last flag takes a value, such as `-p`, `-p22` or `-vAi`. */
const FLAG_WITH_VALUE = /^-[246AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const KEYWORD_OF_FLAG: Record<string, string> = { J: "proxyjump", l: "user", p: "port" };

const SSH_PROGRAM = /(?:^|[/\\])ssh(?:\.exe)?$/i;
const SHELL_SYNTAX = /[;|&$`<>()]/;
const NETCAT = /^(?:exec )?(?:\S*\/)?(?:nc|ncat|netcat)(?: -[46Nnv]+| -[qw] ?\d+[ms]*)* ([^\s-]\S*) (\S+)$/;
/** With any of these, a `ProxyCommand` reaches a jump host that the config in hand does not describe. */
const REDIRECTING_OPTIONS = ["-F", "-S", "-P", "tag", "hostname", "proxycommand", "canonicalizehostname"];

/** Reads `host`, `user@host:2222`, `[::1]:22` or `ssh://user@host`. The host keeps its letter case, as an alias must. */
export function parseDestination(text: string): Address {
  const authority = /^(?:ssh|sftp):\/\/([^/?#]*)/i.exec(text)?.[1];
  const target = authority ?? text;
  const at = target.lastIndexOf("@");
  // What follows a colon is a password, which must never end up in a stored field.
  const user = target.slice(0, Math.max(at, 0)).replace(authority ? /[:;].*/ : /:.*/, "");
  const endpoint = target.slice(at + 1).replace(/:[/~].*$/, "");
  const [, host = endpoint, port] = /^\[(.*)\](?::(.*))?$/.exec(endpoint) ?? /^([^:]*):([^:]*)$/.exec(endpoint) ?? [];
  return { host, ...(port && { port }), ...(user && { username: authority ? decodeUser(user) : user }) };
}

function decodeUser(user: string): string {
  try {
    return decodeURIComponent(user);
  } catch {
    return user;
  }
}

/** Splits a pasted command at spaces outside quotes. Backslashes stay, since Windows paths and usernames hold them. */
export function splitCommand(command: string): string[] {
  const words = command.match(/(?:["“][^"”]*["”]|['‘][^'’]*['’]|\S)+/g) ?? [];
  return words.filter((word) => word !== "\\").map((word) => word.replace(/["“”'‘’]/g, ""));
}

/** Reads the words after `ssh`. As in ssh, flags may follow the destination, and the first value of a setting wins. */
export function parseSshArguments(words: readonly string[]): SshArguments {
  const rest = [...words];
  const options = new Map<string, string>();
  const set = (name: string, value?: string) => value === undefined || options.has(name) || options.set(name, value);
  let host: string | undefined;

  while (rest[0] !== undefined && (host === undefined || rest[0].startsWith("-"))) {
    const word = rest.shift() ?? "";
    const [, flag, attached] = FLAG_WITH_VALUE.exec(word) ?? [];
    if (flag) {
      const argument = attached || (rest.shift() ?? "");
      const [, keyword = "", value] = /^([^= ]*)[= ]*(.*)$/.exec(argument) ?? [];
      if (flag === "o") set(keyword.toLowerCase(), value);
      else set(KEYWORD_OF_FLAG[flag] ?? `-${flag}`, argument);
    } else if (!word.startsWith("-")) {
      const address = parseDestination(word);
      host = address.host;
      set("user", address.username);
      set("port", address.port);
    }
  }
  const destination = { host: host ?? "", port: options.get("port"), username: options.get("user") };
  return { destination, options, remoteCommand: rest };
}

/** Reads `ssh -W %h:%p gate` and `ssh gate nc %h %p`. It returns undefined for a command that might lead anywhere. */
export function parseProxyCommand(words: readonly string[]): ProxyRoute | undefined {
  const [program = "", ...rest] = words.filter(
    (word, index) => !(index === 0 && word === "exec") && !["2>", "/dev/null", "2>/dev/null"].includes(word),
  );
  if (!SSH_PROGRAM.test(program) || rest.some((word) => SHELL_SYNTAX.test(word))) return undefined;

  const { destination, options, remoteCommand } = parseSshArguments(rest);
  const forwardedTo = options.get("-W");
  const [, netcatHost, netcatPort] = NETCAT.exec(remoteCommand.join(" ")) ?? [];
  const { host, port } = forwardedTo ? parseDestination(forwardedTo) : { host: netcatHost, port: netcatPort };
  const earlierJumps = options.get("proxyjump")?.split(",") ?? [];
  const redirected = earlierJumps.some(isNone) || REDIRECTING_OPTIONS.some((name) => options.has(name));
  if (!host || !port || !destination.host || redirected) return undefined;
  return { jumps: [...earlierJumps, formatDestination(destination)], target: { host, port } };
}

function formatDestination({ username, host, port }: Address): string {
  return `${username ? `${username}@` : ""}${host.includes(":") ? `[${host}]` : host}${port ? `:${port}` : ""}`;
}

/** Tells whether `value` is the word with which ssh turns a setting off. */
export function isNone(value: string): boolean {
  return value.toLowerCase() === "none";
}
