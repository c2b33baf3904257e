import type { AuthStep } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import type { Ask } from "../prompts";

const LONGEST_TEXT = 64 * 1024;
/** Tailscale waits this long for an approval. */
export const APPROVAL_TIMEOUT_MS = 30 * 60_000;
/** An ordinary banner is followed by the next step at once. A server that is silent this long after one is waiting. */
const SILENCE_MS = { watched: 1000, unwatched: 5000 };

/** Only ASCII is taken, and nothing before the host, so that a link cannot look like one to another site. */
const LINK = /\bhttps?:\/\/([a-z\d.-]*[a-z\d])(?::\d+)?(?:[/?#][\w\-.~:/?#@!$&()*+,;=%]*)?/gi;

/** Lists the web links in a server's text, each of them once. */
export function linksIn(text: string): { url: string; host: string }[] {
  const links = Array.from(text.matchAll(LINK), ([url, host = ""]) => ({
    url: url.replace(/[.,;:!?)]{1,4}$/, ""),
    host,
  }));
  return [...new Map(links.map((link) => [link.url, link])).values()];
}

/** A sign-in rejects with this when the user asks for a new connection, since the waiting one may have died unheard. */
export class StartAgain extends Error {}

export interface BannerOptions {
  ask: Ask;
  /** Tells whether the user asked for this connection, and so is waiting for it. */
  isWatched: () => boolean;
  onBanner: (text: string) => void;
}

/** This class takes the banners of one sign-in. When a server waits after one, it shows the user that banner. */
export class Banners {
  private room = LONGEST_TEXT;
  private sinceLastStep = "";
  private question = new AbortController();
  private interrupt: (error: unknown) => void = () => {};

  constructor(
    private readonly host: Host,
    private readonly options: BannerOptions,
  ) {}

  /** This is the connection's `BannerListener`. */
  receive(whole: string): number | undefined {
    const text = whole.slice(0, this.room);
    if (!text) return undefined;
    this.room -= text.length;
    this.sinceLastStep += text;
    this.options.onBanner(text);

    const hasLink = this.sinceLastStep.search(LINK) >= 0;
    const isWatched = this.options.isWatched();
    if (hasLink || isWatched) this.askAfter(isWatched ? SILENCE_MS.watched : SILENCE_MS.unwatched);
    return hasLink ? APPROVAL_TIMEOUT_MS : undefined;
  }

  /** Waits for the server's next step. It rejects if the user stops waiting, or is needed and may not be asked. */
  async waitFor(step: Promise<AuthStep>): Promise<AuthStep> {
    try {
      return await Promise.race([step, new Promise<never>((_, reject) => (this.interrupt = reject))]);
    } finally {
      this.question.abort();
      this.sinceLastStep = "";
    }
  }

  private askAfter(delayMs: number): void {
    this.question.abort();
    const { signal } = (this.question = new AbortController());
    const timer = setTimeout(() => {
      this.options.ask("approval", { host: this.host, banner: this.sinceLastStep }, signal).then(
        () => this.interrupt(new StartAgain()),
        (error: unknown) => signal.aborted || this.interrupt(error),
      );
    }, delayMs);
    signal.addEventListener("abort", () => clearTimeout(timer));
  }
}
