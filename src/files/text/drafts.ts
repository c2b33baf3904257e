import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Vault } from "~/keychain/vault";
import { ifStorable, type Store } from "~/store";
import { ENCODINGS } from "./encodings";

/** Typing is stored this long after it begins. A long text takes longer to seal, so it is stored less often. */
const DELAY_MS = 500;
const CHARACTERS_PER_EXTRA_MS = 250;

const draftSchema = z.object({
  hostId: z.string(),
  /** This is the key of the server that the text came from. */
  hostKey: z.string().optional(),
  asRoot: z.boolean(),
  path: z.string(),
  text: z.string(),
  cursor: z.number(),
  format: z.object({
    encoding: z.enum(ENCODINGS).default("UTF-8"),
    bom: z.boolean(),
    lineEnding: z.enum(["\n", "\r\n", "\r"]),
  }),
  /** The file has one of these hashes unless somebody else has written to it. */
  expectedSha256: z.array(z.string()),
  permissions: z.object({ mode: z.number(), uid: z.number(), gid: z.number() }).optional(),
});

export type DraftContents = z.infer<typeof draftSchema>;
export type Draft = DraftContents & { id: string };

/** A draft is taken from its source only when it is due, so that typing costs nothing. */
interface DraftSource {
  readonly id: string;
  readonly text: string;
  toDraft(): Promise<DraftContents>;
}

/** Keeps unsaved editor text through the app's end. It may hold secrets, so all of it is sealed with the vault key. */
export class Drafts {
  /** `waiting` holds the drafts that an earlier launch left. `failed` says that the last one could not be stored. */
  readonly state = createStore<{ waiting: readonly Draft[]; failed: boolean }>(() => ({ waiting: [], failed: false }));

  private readonly oneAtATime = pLimit(1);
  private source: DraftSource | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly stored: Store["drafts"],
    private readonly vault: Vault,
  ) {}

  /** Reads the stored drafts, once App lock has been passed. One that cannot be read stays as it is. */
  async load(): Promise<void> {
    const read = async (id: string): Promise<Draft[]> => {
      const json = await this.vault.unseal(this.stored.of(id).get() ?? "");
      return [{ ...draftSchema.parse(JSON.parse(json)), id }];
    };
    const found = await Promise.all(this.stored.ids().map((id) => read(id).catch(() => [])));
    this.state.setState({ waiting: found.flat() });
  }

  /** Stores the text of the open file shortly. */
  keep(source: DraftSource): void {
    this.source = source;
    this.stopWaiting(source.id);
    this.timer ??= setTimeout(() => void this.flush(), DELAY_MS + source.text.length / CHARACTERS_PER_EXTRA_MS);
  }

  /** Stores at once what `keep` would store shortly. It never rejects. */
  async flush(): Promise<void> {
    const { source, timer } = this;
    clearTimeout(timer);
    this.timer = undefined;
    if (!source || timer === undefined) return;
    const store = async (): Promise<void> => {
      const sealed = await this.vault.seal(JSON.stringify(await source.toDraft()));
      // The text may have been saved or discarded meanwhile.
      if (this.source === source) this.stored.of(source.id).set(sealed);
    };
    const failed = await this.oneAtATime(store).then(
      () => false,
      () => this.source === source,
    );
    this.state.setState({ failed });
  }

  remove(id: string): void {
    if (this.source?.id === id) {
      this.source = undefined;
      this.state.setState({ failed: false });
    }
    ifStorable(() => this.stored.of(id).remove());
    this.stopWaiting(id);
  }

  private stopWaiting(id: string): void {
    const { waiting } = this.state.getState();
    if (waiting.some((draft) => draft.id === id)) {
      this.state.setState({ waiting: waiting.filter((draft) => draft.id !== id) });
    }
  }
}
