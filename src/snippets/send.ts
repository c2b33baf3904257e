import type { Session } from "~/session/session";
import type { Snippet } from "~/store/snippets";
import { linesOf } from "~/terminal/text";
import { waitForPrompt } from "./prompt";
import { fillIn, findMisplaced, type MisplacedVariable } from "./variables";

export type Delivery = "insert" | "run";

/** Why the user is asked before a snippet runs. */
type Doubt = "severalLines" | "insertWouldRun" | "reconnected" | "noPrompt";

export interface Request {
  session: Session;
  snippet: Snippet;
  delivery: Delivery;
  /** Withdraws the request, and any question that is open. */
  signal?: AbortSignal;
}

/** What sending needs from the user. A question resolves with undefined when it is declined. */
export interface Dialogue {
  /** Shows the whole command too, so the answer also agrees to its several lines. */
  askValues(request: Request): Promise<string[] | undefined>;
  confirm(request: Request, text: string, doubt: Doubt): Promise<true | undefined>;
  sayNotConnected(): void;
  /** Explains why a saved snippet cannot be sent until it is edited. */
  sayUnsafe(request: Request, misplaced: MisplacedVariable): Promise<void>;
}

function isConnected({ connection, terminal }: Session): boolean {
  return connection !== undefined && terminal.live;
}

/**
 * Inserts or runs a snippet. The terminal is looked at afresh after each answer, and nothing runs in any shell but the
 * one that the user agreed to.
 */
export async function sendSnippet(request: Request, dialogue: Dialogue, doubt?: Doubt): Promise<void> {
  const { session, snippet, delivery, signal } = request;
  const { terminal } = session;
  let agreedFor = delivery === "run" ? session.connection : undefined;
  let text = snippet.body;

  if (!isConnected(session)) return dialogue.sayNotConnected();
  if (snippet.variables.length > 0) {
    // The snippet may have been saved by a version whose scanner allowed more.
    const misplaced = findMisplaced(snippet);
    if (misplaced) return dialogue.sayUnsafe(request, misplaced);
    const values = await dialogue.askValues(request);
    if (!values) return;
    text = fillIn(snippet, values);
  } else if (delivery === "run" && linesOf(text).length > 1) {
    doubt ??= "severalLines";
  }

  while (!signal?.aborted) {
    if (!isConnected(session)) return dialogue.sayNotConnected();
    if (delivery === "insert" && !terminal.pasteMayRun(text)) return terminal.paste(text);
    if (agreedFor !== session.connection) doubt = agreedFor ? "reconnected" : "insertWouldRun";
    if (!doubt) return terminal.runText(text);

    agreedFor = session.connection;
    if (!(await dialogue.confirm(request, text, doubt))) return;
    doubt = undefined;
  }
}

/**
 * Runs a snippet at the first prompt of a shell that has just begun to print, and asks first if it sees none. It is
 * called off, silently, when that shell goes.
 */
export async function runAtStartup(session: Session, snippet: Snippet, dialogue: Dialogue): Promise<void> {
  const shell = new AbortController();
  const { signal } = shell;
  const unsubscribe = session.status.subscribe(() => shell.abort());
  try {
    const ready = await waitForPrompt(session.terminal, signal);
    if (signal.aborted) return;
    await sendSnippet({ session, snippet, delivery: "run", signal }, dialogue, ready ? undefined : "noPrompt");
  } finally {
    unsubscribe();
  }
}
