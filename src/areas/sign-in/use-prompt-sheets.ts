import { useEffect } from "react";
import { useStore } from "zustand";
import type { ShowSheet } from "~/components/sheets/registry";
import { useCore } from "~/hooks/use-core";
import type { Answer, Prompt, PromptKind, Question } from "~/connections/prompts";
import { showApproval } from "./approval-sheet";
import { showSignInChallenge } from "./challenge-sheet";
import { showHostKey } from "./host-key-sheet";
import { showSignInKey } from "./key-sheet";
import { showSignInPassphrase } from "./passphrase-sheet";
import { showSignInPassword } from "./password-sheet";
import { showSignature } from "./signature-sheet";

const sheets: { [Kind in PromptKind]: ShowSheet<Question<Kind>, Answer<Kind>> } = {
  hostKey: showHostKey,
  password: showSignInPassword,
  key: showSignInKey,
  passphrase: showSignInPassphrase,
  challenge: showSignInChallenge,
  approval: showApproval,
  signature: showSignature,
};

async function present<Kind extends PromptKind>(prompt: Prompt<Kind>, signal: AbortSignal): Promise<void> {
  const { question } = prompt;
  const answer = await sheets[prompt.kind]({ ...question, aboutHostIds: [question.host.id] }, signal);
  if (!signal.aborted) prompt.answer(answer);
}

/** Shows the sessions' questions one at a time, over whichever screen is in front. */
export function usePromptSheets(): void {
  const prompt = useStore(useCore().prompts.state, ({ waiting }) => waiting[0]);
  useEffect(() => {
    if (!prompt) return;
    const shown = new AbortController();
    void present(prompt, shown.signal);
    return () => shown.abort();
  }, [prompt]);
}
