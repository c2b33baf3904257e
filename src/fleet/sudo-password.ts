import { hasCode } from "~/errors/app-error";

/**
 * This is a password that the user gave for several hosts. They try it in turn until one gets through, and none gets it
 * after a refusal. So a typing mistake counts once against an account that they share.
 */
export class SudoPassword {
  private verdict: "accepted" | "refused" | undefined;
  private trial: Promise<unknown> | undefined;

  constructor(private readonly text: string) {}

  /** `start` is first called without the password, since a host that needs none proves nothing about it. */
  async use<Started>(start: (password?: string) => Promise<Started>): Promise<Started> {
    if (this.verdict === "accepted") return start(this.text);
    try {
      return await start();
    } catch (error) {
      if (!hasCode(error, "secretNeeded")) throw error;
      while (this.trial) await this.trial;
      if (this.verdict === "refused") throw error;
    }

    const starting = start(this.text);
    if (this.verdict) return starting;
    this.trial = starting
      .then(
        () => (this.verdict = "accepted"),
        (error: unknown) => hasCode(error, "secretRefused") && (this.verdict = "refused"),
      )
      .finally(() => (this.trial = undefined));
    return starting;
  }
}
