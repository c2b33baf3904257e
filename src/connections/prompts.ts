import { createStore } from "zustand/vanilla";
import { AppError } from "~/errors/app-error";
import type { Challenge, HostKey } from "~/ssh/transport";
import type { KeyCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import type { SignaturePurpose } from "./agent/messages";
import type { Refusal } from "./sign-in/refusal";

/** Every sign-in question shows this above its fields. */
export interface SignInContext {
  host: Host;
  /** This is set if the server refused the previous attempt. */
  refused?: Refusal;
  banner: string;
}

export type HostCertificateProblem = "otherAuthority" | "otherName" | "expired" | "notYetValid" | "sha1" | "unusable";

interface Kinds {
  /**
   * `known` is the key that was trusted before, when this one differs from it. `knownElsewhere` says that another key
   * is trusted for the same address on another route.
   */
  hostKey: {
    question: {
      host: Host;
      offered: HostKey;
      known?: Pick<KnownHost, "algo" | "fingerprintSha256" | "isAuthority">;
      knownElsewhere?: boolean;
      certificateProblem?: HostCertificateProblem;
    };
    answer: true;
  };
  password: { question: SignInContext & { canSave: boolean }; answer: { password: string; save: boolean } };
  key: {
    question: SignInContext & { passwordAllowed: boolean };
    answer: { credentialId: string; save: boolean } | "usePassword";
  };
  passphrase: { question: SignInContext & { keyName: string; wrong: boolean }; answer: string };
  challenge: { question: SignInContext & Challenge; answer: string[] };
  /** The server has sent a banner and waits. The question is withdrawn when the server goes on. */
  approval: { question: { host: Host; banner: string }; answer: "startAgain" };
  /** The server asks the forwarded agent for a signature. */
  signature: {
    question: { host: Host; credential: KeyCredential; purpose: SignaturePurpose; wasRefused: boolean };
    answer: "allow" | "allowForSession" | "refuse" | "refuseForSession";
  };
}

export type PromptKind = keyof Kinds;
export type Question<Kind extends PromptKind> = Kinds[Kind]["question"];
export type Answer<Kind extends PromptKind> = Kinds[Kind]["answer"];

export type Prompt<Kinds extends PromptKind = PromptKind> = {
  [Kind in Kinds]: {
    kind: Kind;
    question: Question<Kind>;
    /** Undefined cancels. */
    answer: (answer: Answer<Kind> | undefined) => void;
  };
}[Kinds];

/** Rejects with `cancelled` when the user declines, or when `signal` aborts. */
export type Ask = <Kind extends PromptKind>(
  kind: Kind,
  question: Question<Kind>,
  signal?: AbortSignal,
) => Promise<Answer<Kind>>;

/** This class queues the questions of every connection, oldest first. Each waits for its typed answer. */
export class Prompts {
  readonly state = createStore<{ waiting: Prompt[] }>(() => ({ waiting: [] }));

  ask<Kind extends PromptKind>(kind: Kind, question: Question<Kind>, signal: AbortSignal): Promise<Answer<Kind>> {
    return new Promise((resolve, reject) => {
      const cancel = () => answer(undefined);
      const answer = (value: Answer<Kind> | undefined) => {
        signal.removeEventListener("abort", cancel);
        this.state.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== prompt) }));
        if (value === undefined) reject(new AppError("cancelled"));
        else resolve(value);
      };
      const prompt = { kind, question, answer } as Prompt;

      if (signal.aborted) return cancel();
      signal.addEventListener("abort", cancel);
      this.state.setState(({ waiting }) => ({ waiting: [...waiting, prompt] }));
    });
  }
}
