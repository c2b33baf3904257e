import { hasCode } from "~/errors/app-error";
import { needsRenewal } from "~/keychain/certificate";
import type { AuthAnswer, Challenge, SshConnection } from "~/ssh/transport";
import type { KeyCredential } from "~/store/credentials";
import type { SignInContext } from "../prompts";
import { type BannerOptions, Banners } from "./banners";
import type { Login } from "./login";
import { asksForPassword } from "./password-question";
import { type Refusal, RefusalError } from "./refusal";

const MOST_FAILURES = 3;

export interface SignInOptions extends BannerOptions {
  /** This is false on an automatic reconnect, which ends if a secret that worked before is refused. */
  byUser: boolean;
}

/** A sign-in takes one connection through authentication. It picks each method, and counts the failures. */
export class SignIn {
  private readonly shown: SignInContext;
  /** The server has been given these since it last offered its methods. `responses` were typed by the user. */
  private given = new Set<"password" | "key" | "responses">();
  private keyTried = false;
  /** A refusal names this key. Of several candidates, it is the one whose certificate is out of date. */
  private keyToBlame: KeyCredential | undefined;
  private stagePassed = false;
  private passwordAccepted = false;
  /** OpenSSH offers keyboard-interactive even where it has nothing to ask. */
  private challengesWork = true;
  /** A challenge failed without asking for the password, so the password is another way in. */
  private preferPassword = false;

  constructor(
    private readonly login: Login,
    private readonly options: SignInOptions,
  ) {
    this.shown = { host: login.host, banner: "" };
  }

  /** Resolves once signed in. The host key must already be trusted. */
  async run(connection: SshConnection): Promise<void> {
    const onBanner = (text: string): void => {
      this.shown.banner += text;
      this.options.onBanner(text);
    };
    const banners = new Banners(this.login.host, { ...this.options, onBanner });
    for (let step = await banners.waitFor(connection.verifyHostKey((text) => banners.receive(text))); ;) {
      const accepted = step.kind === "done" || (step.kind === "choose" && step.previous === "partial");
      for (const secret of this.given) if (accepted && secret !== "responses") this.login.markAccepted(secret);
      if (step.kind === "done") break;
      if (step.kind === "choose" && step.previous) this.recordOutcome(step.previous);
      const answer = step.kind === "choose" ? await this.choose(step.methods) : await this.respond(step);
      step = await banners.waitFor(connection.authenticate(answer)).catch((cause: unknown) => {
        if (!hasCode(cause, "authFailed")) throw cause;
        // The server hung up in place of its last refusal.
        if (this.given.size > 0) this.shown.refused = this.refusalOf(this.given);
        throw this.failure("authFailed", { cause });
      });
    }
    this.login.failures = 0;
  }

  private recordOutcome(outcome: "refused" | "partial"): void {
    const { given, login } = this;
    this.given = new Set();
    if (outcome === "partial") {
      this.shown.refused = this.keyToBlame = undefined;
      this.stagePassed = true;
      this.passwordAccepted ||= given.has("password");
    } else if (given.size === 0) {
      this.challengesWork = false;
    } else if (given.has("key") && login.hasUntriedKeys) {
      login.forget("key");
      this.keyTried = false;
    } else {
      this.shown.refused = this.refusalOf(given);
      if (!this.options.byUser && !given.has("responses")) throw this.failure("authFailed");
      if (++login.failures >= MOST_FAILURES) throw this.failure("tooManyFailures");
      this.preferPassword = given.has("responses") && !given.has("password");
      if (given.has("password")) login.forget("password");
      if (given.has("key")) login.forget("key");
    }
  }

  private refusalOf(given: SignIn["given"]): Refusal {
    return {
      key: given.has("key") ? this.keyToBlame : undefined,
      password: given.has("password"),
      responses: given.has("responses"),
    };
  }

  /** A failure names the latest refusal, and also a key that was refused before it. */
  private failure(code: "authFailed" | "tooManyFailures", options?: ErrorOptions): RefusalError {
    return new RefusalError(code, { ...this.shown.refused, key: this.keyToBlame }, options);
  }

  private async choose(methods: string[]): Promise<AuthAnswer> {
    const challenges = this.challengesWork && methods.includes("keyboard-interactive");
    const password = !this.passwordAccepted && methods.includes("password");

    const key = methods.includes("publickey") && (await this.offerKey(challenges || password));
    if (key) return key;
    const untried = password && this.preferPassword && this.login.password !== undefined;
    // Before `password`, as OpenSSH does: where PAM wants a code as well, only this method can ask for it.
    if (challenges && !untried) return { kind: "keyboard-interactive" };
    if (password) return { kind: "password", password: await this.givePassword() };
    throw this.failure("authFailed");
  }

  private async offerKey(otherMethods: boolean): Promise<AuthAnswer | undefined> {
    const { login, shown } = this;
    const { ask, byUser } = this.options;
    // A key that is still held after its try was accepted, and the server wants something else.
    if (this.keyTried && (login.key || otherMethods)) return undefined;
    this.keyTried = true;
    const wanted = login.host.authMethod !== "password" || !otherMethods;
    if (!login.key && login.hasUntriedKeys) await login.loadNextKey();
    if (!login.key && wanted && byUser) {
      await login.askKey(ask, shown, otherMethods);
      this.keyToBlame = undefined;
    }

    const { key } = login;
    if (!key) return undefined;
    await login.unlock(key, ask, shown);
    const credential = login.latestRecordOf(key);
    if (!this.keyToBlame || !needsRenewal(this.keyToBlame)) this.keyToBlame = credential;
    this.given.add("key");
    return {
      kind: "publickey",
      privateKey: key.privateKey,
      passphrase: key.passphrase,
      certificate: credential.certificate,
    };
  }

  private async givePassword(instruction = ""): Promise<string> {
    const { login, shown } = this;
    this.given.add("password");
    return login.password ?? login.askPassword(this.options.ask, { ...shown, banner: shown.banner + instruction });
  }

  /** The password answers one question of an attempt at most. Every other question goes to the user. */
  private async respond({ name, instruction, questions }: Challenge): Promise<AuthAnswer> {
    const spent = this.passwordAccepted || this.given.has("password");
    // RADIUS asks for a second factor as "Password:". Taken for a password, it would be replayed at a reconnect.
    const mayBeCode = this.stagePassed && this.login.password === undefined;
    const passwordAt = spent || mayBeCode ? -1 : questions.findIndex(asksForPassword);
    const others = questions.filter((_, index) => index !== passwordAt);
    // PAM's messages, such as that the account is locked, are the lines in front of its question.
    const notice = questions[passwordAt]?.text.trimEnd().split("\n").slice(0, -1).join("\n") ?? "";
    if (others.length === 0) return { kind: "responses", responses: [await this.givePassword(instruction + notice)] };

    // The password is asked for first, since a code expires.
    const password = passwordAt >= 0 ? await this.givePassword() : undefined;
    const responses = [
      ...(await this.options.ask("challenge", { ...this.shown, name, instruction, questions: others })),
    ];
    if (password !== undefined) responses.splice(passwordAt, 0, password);
    this.given.add("responses");
    return { kind: "responses", responses };
  }
}
