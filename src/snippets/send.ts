import type { Session } from "~/session/session";
import type { Snippet } from "~/store/snippets";
import { linesOf } from "~/terminal/text";
import { fillIn, findMisplaced, type MisplacedVariable } from "./variables";

export type Delivery = "insert" | "run";

/** A reason says why the user is asked before a snippet runs. */
type ConfirmReason = "severalLines" | "insertWouldRun" | "reconnected" | "noPrompt";

export interface Request {
  session: Session;
  snippet: Snippet;
  delivery: Delivery;
  /** Aborting withdraws the request, and any question that is open. */
  signal?: AbortSignal;
}

/** The dialogue puts questions to the user. A question resolves with undefined when it is declined. */
export interface Dialogue {
  /** Shows the whole command too, so the answer also agrees to its several lines. */
  askValues(request: Request): Promise<string[] | undefined>;
  confirm(request: Request, text: string, reason: ConfirmReason): Promise<true | undefined>;
  sayNotConnected(): void;
  /** Explains why a saved snippet cannot be sent until it is edited. */
  sayUnsafe(request: Request, misplaced: MisplacedVariable): Promise<void>;
}

/**
 * Inserts or runs a snippet. The terminal is looked at afresh after each answer, and nothing runs in any shell but the
 * one that the user agreed to.
 */
export async function sendSnippet(request: Request, dialogue: Dialogue, reason?: ConfirmReason): Promise<void> {
  const { session, snippet, delivery, signal } = request;
  const { terminal } = session;
  let agreedFor = delivery === "run" ? session.shell : undefined;
  let text = snippet.body;

  if (!session.shell) return dialogue.sayNotConnected();
  if (snippet.variables.length > 0) {
    // The snippet may have been saved by a version whose scanner allowed more.
    const misplaced = findMisplaced(snippet);
    if (misplaced) return dialogue.sayUnsafe(request, misplaced);
    const values = await dialogue.askValues(request);
    if (!values) return;
    text = fillIn(snippet, values);
  } else if (delivery === "run" && linesOf(text).length > 1) {
    reason ??= "severalLines";
  }

  while (!signal?.aborted) {
    if (!session.shell) return dialogue.sayNotConnected();
    if (delivery === "insert" && !terminal.pasteMayRun(text)) return terminal.paste(text);
    if (agreedFor !== session.shell) reason = agreedFor ? "reconnected" : "insertWouldRun";
    if (!reason) return terminal.runText(text);

    agreedFor = session.shell;
    if (!(await dialogue.confirm(request, text, reason))) return;
    reason = undefined;
  }
}
