import { createStore } from "zustand/vanilla";
import type { FileAccess } from "../file-access";
import type { FormattedText } from "./codec";
import type { Refusal, Revision } from "./read-text";
import type { ServerCopy } from "./server-copy";

export type WriteJob = "save" | "undo";

type Finding =
  | { is: "reading" | "unchanged" | "deleted" }
  /** Somebody else has written `theirs`. */
  | { is: "changed"; theirs: Revision }
  | { is: "notText"; refusal: Refusal }
  | { is: "unknown"; error: unknown };

export interface Comparison {
  job: WriteJob;
  /** This is the server's text. Until the server has answered, it is the text that was last seen there, if any. */
  before: string | undefined;
  /** The job would write this. */
  after: string;
  server: Finding;
}

/** Tells whether the write would replace something that somebody else has written. */
export function isConflict({ server }: Comparison): boolean {
  return server.is === "changed" || server.is === "notText";
}

/** This class holds the two texts that the user compares before a write. */
export class Review {
  readonly state = createStore<{ comparison?: Comparison }>(() => ({}));

  constructor(private readonly server: ServerCopy) {}

  /** Compares with what the server holds. Until that is read, the text last seen stands in unless it `isOutdated`. */
  async open(access: FileAccess, job: WriteJob, { text, format }: FormattedText, isOutdated: boolean): Promise<void> {
    const reading: Finding = { is: "reading" };
    const lastSeen = isOutdated ? undefined : this.server.lastSeen?.text;
    this.state.setState({ comparison: { job, before: lastSeen, after: text, server: reading } });

    const show = (before: string | undefined, server: Finding): void => {
      const { comparison } = this.state.getState();
      if (comparison?.server === reading) this.state.setState({ comparison: { ...comparison, before, server } });
    };
    try {
      const found = await this.server.read(access, format.encoding);
      if (found === undefined) show("", { is: "deleted" });
      else if (typeof found === "string") show(undefined, { is: "notText", refusal: found });
      else
        show(found.text, (await this.server.expects(found)) ? { is: "unchanged" } : { is: "changed", theirs: found });
    } catch (error) {
      show(lastSeen, { is: "unknown", error });
    }
  }

  /** A keyboard may hand over its last word just after the review has opened. */
  followEdit(text: string): void {
    const { comparison } = this.state.getState();
    if (comparison?.job === "save") this.state.setState({ comparison: { ...comparison, after: text } });
  }

  close(): void {
    this.state.setState({ comparison: undefined });
  }
}
