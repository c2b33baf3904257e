import { useEffect, useEffectEvent } from "react";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import type { Session } from "~/session/session";
import { runAtStartup } from "~/snippets/send";
import { useSnippetDialogue } from "./use-snippet-dialogue";

/** Runs a host's startup snippet in each shell that the user opens. */
export function useStartupSnippets(): void {
  const { sessions, store } = useCore();
  const attempt = useAttempt();
  const dialogue = useSnippetDialogue();
  const start = useEffectEvent((session: Session) => {
    const snippet = store.snippets.get(session.host.startupSnippetId);
    if (snippet) attempt(() => runAtStartup(session, snippet, dialogue));
  });
  useEffect(() => sessions.freshShell.subscribe((session) => start(session)), [sessions]);
}
