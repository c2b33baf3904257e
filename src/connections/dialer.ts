import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import { indexRulesFor } from "~/keychain/host-key-rules";
import { type Destination, findKnownKeys } from "~/keychain/known-hosts";
import type { SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import type { ConnectionContext } from "./context";
import type { Ask, PromptKind, Question } from "./prompts";
import { StartAgain } from "./sign-in/banners";
import { preferredHostKeyTypes, trustHostKey } from "./sign-in/host-trust";
import { Login, type UnlockedKeys } from "./sign-in/login";
import { RefusalError } from "./sign-in/refusal";
import { SignIn } from "./sign-in/sign-in";
import type { DialStep } from "./status";

export const CONNECT_TIMEOUT_MS = 15_000;
const MOST_REDIALS = 2;

/** This says what a dial may ask the user. `codes` are a server's challenges and approvals, whose answers cannot be kept. */
export type MayAsk = "anything" | "codes" | "nothing";

/** A server may sign in with a key alone, accept it and ask for more (`partial`), or refuse it. */
export type KeyTrial = "accepted" | "partial" | "refused";

export interface DialOptions {
  /** Aborting calls the dial off. It does nothing to a connection that has been handed over. */
  signal: AbortSignal;
  /** This is read at each question, since the user may join a dial that began without them. */
  mayAsk: () => MayAsk;
  /** This is the jump host's connection, which stays the caller's. */
  via?: SshConnection;
  unlockedKeys?: UnlockedKeys;
  onStep?: (step: DialStep) => void;
  onBanner?: (text: string) => void;
}

/** A dialer connects and signs in to one host, as often as it is asked to, with the secrets that worked before. */
export class Dialer {
  private hasSignedIn = false;

  private constructor(
    private readonly context: ConnectionContext,
    private readonly login: Login,
    private readonly destination: Destination,
  ) {}

  /** Reads the host's secret first, so that one that is unavailable stops the connection before it starts. */
  static async prepare(
    context: ConnectionContext,
    destination: Destination,
    isOutdated: () => boolean,
  ): Promise<Dialer> {
    const { store } = context;
    if (findKnownKeys(store, destination).trusted.length === 0) await indexRulesFor(store, destination.host);
    return new Dialer(context, await Login.load(context, destination.host, isOutdated), destination);
  }

  /** This is the fingerprint of the key that it signs in with. */
  get keyFingerprint(): string | undefined {
    return this.login.key?.credential.fingerprint;
  }

  /** Tells whether this dialer has signed in before, with the settings that `host` has now. */
  isProvenFor(host: Host): boolean {
    const settings = ["credentialId", "authMethod", "keepAliveSec", "legacyAlgorithms", "hostKeyAlias"] as const;
    return this.hasSignedIn && settings.every((name) => host[name] === this.login.host[name]);
  }

  /** Tells whether `host` has been given a credential since this dialer was prepared without one. */
  lacksCredentialOf(host: Host): boolean {
    return !this.hasSignedIn && !this.login.host.credentialId && host.credentialId !== undefined;
  }

  /** Resolves with a signed-in connection, which is the caller's to close. */
  async dial(options: DialOptions): Promise<SshConnection> {
    const { context, login } = this;
    const { signal, mayAsk, onStep, onBanner = () => {} } = options;
    login.unlockedKeys = options.unlockedKeys;
    let asked = false;
    const ask: Ask = async (kind, question, until = signal) => {
      const allowed =
        mayAsk() === "anything" || (mayAsk() === "codes" && (kind === "challenge" || kind === "approval"));
      if (!allowed) throw failureInPlaceOf(question);
      asked = true;
      return context.prompts.ask(kind, question, until).catch((cause: unknown) => {
        // Abort at the warning about a changed key is a failure, so that the screen goes on saying what happened.
        throw "offered" in question && question.known ? failureInPlaceOf(question) : cause;
      });
    };

    for (let redials = 0; ; asked = false) {
      onStep?.("connecting");
      const connection = await this.connect(options);
      const close = () => void connection.close();
      signal.addEventListener("abort", close);
      try {
        throwIfAborted(signal);
        onStep?.("verifying");
        await trustHostKey(context, this.destination, connection.hostKey, ask);
        onStep?.("authenticating");
        const isWatched = () => mayAsk() === "anything";
        const byUser = isWatched() || !this.hasSignedIn;
        await new SignIn(login, { ask, byUser, isWatched, onBanner }).run(connection);
        throwIfAborted(signal);
        this.hasSignedIn = true;
        return connection;
      } catch (error) {
        close();
        if (error instanceof StartAgain) continue;
        // Servers hang up on a user who takes long over a prompt. What they answered is kept for the next try.
        if (!asked || redials++ === MOST_REDIALS || !hasCode(error, "connectionLost")) throw error;
      } finally {
        signal.removeEventListener("abort", close);
      }
    }
  }

  /** Offers the host's key and nothing else on a new connection, and hangs up. It asks only for a passphrase. */
  async tryKey(options: Pick<DialOptions, "signal" | "via">): Promise<KeyTrial> {
    const { context, login } = this;
    const { key, host } = login;
    const { signal } = options;
    if (!key) throw new AppError("credentialUnavailable");
    const ask: Ask = (kind, question) => context.prompts.ask(kind, question, signal);
    const refuseToAsk: Ask = (_, question) => Promise.reject(failureInPlaceOf(question));
    await login.unlock(key, ask, { host, banner: "" });

    const connection = await this.connect(options);
    const close = () => void connection.close();
    signal.addEventListener("abort", close);
    try {
      throwIfAborted(signal);
      await trustHostKey(context, this.destination, connection.hostKey, refuseToAsk);
      let step = await connection.verifyHostKey();
      if (step.kind === "choose" && step.methods.includes("publickey")) {
        const { privateKey, passphrase } = key;
        step = await connection.authenticate({ kind: "publickey", privateKey, passphrase });
      }
      throwIfAborted(signal);
      if (step.kind === "done") return "accepted";
      return step.kind === "choose" && step.previous === "partial" ? "partial" : "refused";
    } finally {
      signal.removeEventListener("abort", close);
      close();
    }
  }

  /** Saves the secrets that the user asked to keep and the server has accepted, however the dial ended. */
  saveAccepted(): Promise<void> {
    return this.login.saveAccepted();
  }

  private connect({ via, signal }: Pick<DialOptions, "signal" | "via">): Promise<SshConnection> {
    const { host } = this.login;
    throwIfAborted(signal);
    return this.context.transport.connect(
      {
        host: host.host,
        port: host.port,
        username: host.username,
        keepAliveSec: host.keepAliveSec,
        legacyAlgorithms: host.legacyAlgorithms,
        preferredHostKeyTypes: preferredHostKeyTypes(this.context.store, this.destination),
        timeoutMs: CONNECT_TIMEOUT_MS,
        via,
      },
      signal,
    );
  }
}

/** Gives the failure that stands in for a question which may not be asked. */
function failureInPlaceOf(question: Question<PromptKind>): AppError {
  if ("refused" in question && question.refused) return new RefusalError("authFailed", question.refused);
  if (!("offered" in question && question.known)) return new AppError("needsAnswer");
  return new AppError(question.known.isAuthority ? "hostNotCertified" : "hostKeyChanged");
}
