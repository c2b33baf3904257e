import { routeTo } from "~/addresses/route";
import { hasCode, throwIfAborted } from "~/errors/app-error";
import type { Destination } from "~/keychain/known-hosts";
import type { SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import type { SessionContext } from "./context";
import { failureAt } from "./failure";
import type { Ask } from "./prompts";
import { preferredHostKeyType, trustHostKey } from "./sign-in/host-trust";
import { Login } from "./sign-in/login";
import { SignIn } from "./sign-in/sign-in";

export const CONNECT_TIMEOUT_MS = 15_000;
const MOST_REDIALS = 2;

export interface DialOptions {
  /** Aborting also closes the connection, at any later time. */
  signal: AbortSignal;
  /** Only a connection that the user asked for may ask about a host key or try another secret. */
  byUser: boolean;
  onStep?: (step: "connecting" | "verifying" | "authenticating", host: Host) => void;
  onBanner?: (text: string) => void;
}

/** Connects and signs in to a host through its jump hosts, as they were saved when it was prepared. */
export class Dialer {
  private constructor(
    private readonly context: SessionContext,
    private readonly logins: Login[],
  ) {}

  /** Reads every secret first, so that one that is unavailable stops the connection before it starts. */
  static async prepare(context: SessionContext, target: Host): Promise<Dialer> {
    const logins: Login[] = [];
    for (const host of routeTo(target, (id) => context.store.hosts.get(id))) {
      logins.push(await Login.load(context, host).catch((error: unknown) => Promise.reject(failureAt(host, error))));
    }
    return new Dialer(context, logins);
  }

  /** Rejects with a `SessionFailure` that names the hop. The jump connections end when the one returned does. */
  dial(options: DialOptions): Promise<SshConnection> {
    return this.dialThrough(this.logins, options);
  }

  /** Saves the secrets that the user asked to keep. Call it once `dial` has succeeded. */
  async saveAccepted(): Promise<void> {
    for (const login of this.logins) await login.saveAccepted();
  }

  private async dialThrough(logins: Login[], options: DialOptions): Promise<SshConnection> {
    const login = logins.at(-1) as Login;
    const via = logins.length > 1 ? await this.dialThrough(logins.slice(0, -1), options) : undefined;
    try {
      const connection = await this.dialHop(login, via, options);
      void connection.ended.then(() => via?.close());
      return connection;
    } catch (error) {
      void via?.close();
      throw failureAt(login.host, error);
    }
  }

  private async dialHop(login: Login, via: SshConnection | undefined, options: DialOptions): Promise<SshConnection> {
    const { context } = this;
    const { signal, byUser, onStep, onBanner = () => {} } = options;
    const { host } = login;
    let asked = false;
    const ask: Ask = (kind, question) => {
      asked = true;
      return context.prompts.ask(kind, question, signal);
    };

    for (let redials = 0; ; redials++, asked = false) {
      onStep?.("connecting", host);
      const connection = await this.connect(host, via, signal);
      try {
        onStep?.("verifying", host);
        await trustHostKey(context, this.destinationOf(host), connection.hostKey, byUser ? ask : undefined);
        onStep?.("authenticating", host);
        await new SignIn(login, { ask, byUser, onBanner }).run(connection);
        return connection;
      } catch (error) {
        void connection.close();
        // Servers hang up on a user who takes long over a prompt. What they answered is kept for the next try.
        if (!asked || redials === MOST_REDIALS || !hasCode(error, "connectionLost")) throw error;
      }
    }
  }

  private destinationOf(host: Host): Destination {
    const route = this.logins.map((login) => login.host);
    const position = route.findIndex(({ id }) => id === host.id);
    return { host, jumpHosts: route.slice(0, position) };
  }

  private async connect(host: Host, via: SshConnection | undefined, signal: AbortSignal): Promise<SshConnection> {
    throwIfAborted(signal);
    const connection = await this.context.transport.connect(
      {
        host: host.host,
        port: host.port,
        username: host.username,
        keepAliveSec: host.keepAliveSec,
        legacyAlgorithms: host.legacyAlgorithms,
        preferredHostKeyType: preferredHostKeyType(this.context.store, this.destinationOf(host)),
        timeoutMs: CONNECT_TIMEOUT_MS,
        via,
      },
      signal,
    );
    const close = () => void connection.close();
    if (signal.aborted) close();
    signal.addEventListener("abort", close);
    void connection.ended.then(() => signal.removeEventListener("abort", close));
    return connection;
  }
}
