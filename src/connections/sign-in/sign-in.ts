import { AppError } from "~/errors/app-error";
import type { AuthAnswer, Challenge, SshConnection } from "~/ssh/transport";
import type { Ask, SignInContext } from "../prompts";
import type { Login } from "./login";
import { asksForPassword } from "./password-question";

const MOST_FAILURES = 3;

export interface SignInOptions {
  ask: Ask;
  /** This is false on an automatic reconnect, which ends if a secret that worked before is refused. */
  byUser: boolean;
  onBanner: (text: string) => void;
}

/** A sign-in takes one connection through authentication. It picks each method, and counts the failures. */
export class SignIn {
  private readonly shown: SignInContext;
  /** The server has been given these since it last offered its methods. `responses` were typed by the user. */
  private given = new Set<"password" | "key" | "responses">();
  private keyTried = false;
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
    this.shown = { host: login.host, refused: false, banner: "" };
  }

  /** Resolves once signed in. The host key must already be trusted. */
  async run(connection: SshConnection): Promise<void> {
    for (let step = await connection.verifyHostKey(); ;) {
      if (step.banner) {
        this.shown.banner += step.banner;
        this.options.onBanner(step.banner);
      }
      const accepted = step.kind === "done" || (step.kind === "choose" && step.previous === "partial");
      for (const secret of this.given) if (accepted && secret !== "responses") this.login.markAccepted(secret);
      if (step.kind === "done") break;
      if (step.kind === "choose" && step.previous) this.recordOutcome(step.previous);
      const answer = step.kind === "choose" ? await this.choose(step.methods) : await this.respond(step);
      step = await connection.authenticate(answer);
    }
    this.login.failures = 0;
  }

  private recordOutcome(outcome: "refused" | "partial"): void {
    const { given, login } = this;
    this.given = new Set();
    if (outcome === "partial") {
      this.shown.refused = false;
      this.stagePassed = true;
      this.passwordAccepted ||= given.has("password");
    } else if (given.size === 0) {
      this.challengesWork = false;
    } else if (given.has("key") && login.hasUntriedKeys) {
      login.forget("key");
      this.keyTried = false;
    } else {
      if (!this.options.byUser && !given.has("responses")) throw new AppError("authFailed");
      if (++login.failures >= MOST_FAILURES) throw new AppError("tooManyFailures");
      this.shown.refused = true;
      this.preferPassword = given.has("responses") && !given.has("password");
      if (given.has("password")) login.forget("password");
      if (given.has("key")) login.forget("key");
    }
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
    throw new AppError("authFailed");
  }

  private async offerKey(otherMethods: boolean): Promise<AuthAnswer | undefined> {
    const { login, shown } = this;
    const { ask, byUser } = this.options;
    // A key that is still held after its try was accepted, and the server wants something else.
    if (this.keyTried && (login.key || otherMethods)) return undefined;
    this.keyTried = true;
    const wanted = login.host.authMethod !== "password" || !otherMethods;
    if (!login.key && login.hasUntriedKeys) await login.loadNextKey();
    if (!login.key && wanted && byUser) await login.askKey(ask, shown, otherMethods);

    const { key } = login;
    if (!key) return undefined;
    await login.unlock(key, ask, shown);
    this.given.add("key");
    return { kind: "publickey", privateKey: key.privateKey, passphrase: key.passphrase };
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
