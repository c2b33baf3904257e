import { AppError } from "~/errors/app-error";
import type { AuthAnswer, AuthStep } from "~/ssh/transport";

import { fakeKeys } from "./transport-keys";
import type { FakeServer, SignInStage } from "./transport-server";

/** The server's side of one sign-in. */
export class FakeSignIn {
  step?: AuthStep;

  private passed = 0;
  private round = 0;
  private refusals = 0;

  constructor(private readonly server: FakeServer) {}

  start(): AuthStep {
    if (this.step) throw new AppError("badRequest");
    this.server.authAttempts.push({ kind: "none" });
    return (this.step = this.offer());
  }

  async answer(answer: AuthAnswer): Promise<AuthStep> {
    if (this.step?.kind !== (answer.kind === "responses" ? "challenge" : "choose")) throw new AppError("badRequest");
    const key = answer.kind === "publickey" ? await fakeKeys.inspect(answer.privateKey, answer.passphrase) : undefined;
    this.server.authAttempts.push(answer);
    return (this.step = this.judge(answer, key?.publicKey));
  }

  private get stage(): SignInStage | undefined {
    return this.server.script.signIn[this.passed];
  }

  private judge(answer: AuthAnswer, publicKey?: string): AuthStep {
    const { rounds, ...stage } = this.stage ?? {};
    if (answer.kind === "password") return this.settle(answer.password === stage.password);
    if (answer.kind === "publickey") return this.settle(publicKey === stage.publicKey);
    if (!rounds) return this.settle(false);
    if (answer.kind === "keyboard-interactive") this.round = 0;
    else {
      const right = rounds[this.round]?.responses ?? [];
      if (answer.responses.length !== right.length) throw new AppError("badRequest");
      if (right.some((response, index) => response !== answer.responses[index])) return this.settle(false);
      this.round++;
    }
    const next = rounds[this.round];
    return next ? { kind: "challenge", ...next.challenge } : this.settle(true);
  }

  private settle(accepted: boolean): AuthStep {
    if (accepted) this.passed++;
    else if (++this.refusals >= this.server.script.maxAuthTries) throw new AppError("authFailed");
    return this.offer(accepted ? "partial" : "refused");
  }

  private offer(previous?: "partial" | "refused"): AuthStep {
    if (!this.stage) return { kind: "done" };
    const { publicKey, password, rounds } = this.stage;
    const ways = Object.entries({ publickey: publicKey, password, "keyboard-interactive": rounds });
    return { kind: "choose", methods: ways.filter(([, way]) => way !== undefined).map(([name]) => name), previous };
  }
}
