import { useEffect } from "react";
import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import type { Answer, Prompt, PromptKind, Question } from "~/session/prompts";
import { showHostKey } from "~/sheets/host-key";
import type { ShowSheet } from "~/sheets/registry";
import { showSignInChallenge } from "~/sheets/sign-in-challenge";
import { showSignInKey } from "~/sheets/sign-in-key";
import { showSignInPassphrase } from "~/sheets/sign-in-passphrase";
import { showSignInPassword } from "~/sheets/sign-in-password";

const sheets: { [Kind in PromptKind]: ShowSheet<Question<Kind>, Answer<Kind>> } = {
  hostKey: showHostKey,
  password: showSignInPassword,
  key: showSignInKey,
  passphrase: showSignInPassphrase,
  challenge: showSignInChallenge,
};

async function present<Kind extends PromptKind>(prompt: Prompt<Kind>, signal: AbortSignal): Promise<void> {
  const answer = await sheets[prompt.kind](prompt.question, signal);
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
