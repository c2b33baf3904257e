import pLimit from "p-limit";
import { hasCode, throwIfAborted } from "~/errors/app-error";
import type { KeyCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import type { ConnectionContext } from "../context";
import type { Answer, Ask } from "../prompts";
import { type LoadedKey, unlockKey } from "../sign-in/login";
import {
  FAILURE,
  identitiesAnswer,
  purposeOf,
  readRequest,
  signatureAlgorithm,
  type SignRequest,
  signResponse,
} from "./messages";

/**
 * This is the agent of one host's connection. It lists the keys that were chosen for the host, and signs with them when
 * the user agrees. A server does not say which tab or command is asking, so an answer for the session holds for all.
 */
export class ForwardedAgent {
  private readonly oneAtATime = pLimit(1);
  /** These are the user's latest answers and the opened keys, both by fingerprint. */
  private session = newSession();

  /** @param host This gives the host as it is now saved, or undefined once that leads to another server. */
  constructor(
    private readonly context: ConnectionContext,
    private readonly host: () => Host | undefined,
  ) {}

  get keys(): KeyCredential[] {
    const chosen = this.host()?.forwardedKeyIds?.map((id) => this.context.store.credentials.get(id)) ?? [];
    return chosen.filter((credential) => credential?.type === "privateKey");
  }

  /** This is the connection's `Agent`. The protocol has only one way to say no, whatever the reason. */
  async answer(message: Uint8Array, signal: AbortSignal): Promise<Uint8Array> {
    try {
      const request = readRequest(message);
      if (!request) return FAILURE;
      if (request.kind === "sign") return await this.oneAtATime(() => this.sign(request, signal));
      return identitiesAnswer(
        this.keys.flatMap((key) => identitiesOf(key).map((identity) => ({ identity, comment: key.name }))),
      );
    } catch {
      return FAILURE;
    }
  }

  /** Forgets the user's answers, and the secrets that were read for them. */
  endSession(): void {
    this.session = newSession();
  }

  private async sign({ identity, data, flags }: SignRequest, signal: AbortSignal): Promise<Uint8Array> {
    throwIfAborted(signal);
    const { keychain, prompts, transport } = this.context;
    const { answers, openKeys } = this.session;
    const host = this.host();
    const credential = this.keys.find((key) => identitiesOf(key).includes(identity));
    if (!host || !credential) return FAILURE;
    const { fingerprint, publicKey } = credential;
    const ask: Ask = (kind, question) => prompts.ask(kind, question, signal);

    let answer = answers.get(fingerprint);
    if (answer !== "allowForSession" && answer !== "refuseForSession") {
      const question = { host, credential, purpose: purposeOf(data), wasRefused: answer === "refuse" };
      answer = await ask("signature", question).catch((error: unknown) => {
        if (hasCode(error, "cancelled")) return "refuse" as const;
        throw error;
      });
      answers.set(fingerprint, answer);
    }
    if (answer !== "allow" && answer !== "allowForSession") return FAILURE;

    const key = openKeys.get(fingerprint) ?? { credential, ...(await keychain.readSecret(credential)) };
    await unlockKey(transport.keys, key, ask, { host, banner: "" });
    openKeys.set(fingerprint, key);
    const [keyType = ""] = publicKey.split(" ");
    return signResponse(await transport.keys.sign(key, signatureAlgorithm(keyType, flags), data));
  }
}

function newSession(): { answers: Map<string, Answer<"signature">>; openKeys: Map<string, LoadedKey> } {
  return { answers: new Map(), openKeys: new Map() };
}

/** Gives the Base64 of a key, and of its certificate if it has one. */
function identitiesOf({ publicKey, certificate }: KeyCredential): string[] {
  return [publicKey, certificate].flatMap((line) => line?.split(" ")[1] ?? []);
}
