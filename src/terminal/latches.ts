import { createStore } from "zustand/vanilla";
import { withModifiers } from "./keys";

export type Modifier = "ctrl" | "alt";
/** `once` holds for the next key only. */
type Latch = "off" | "once" | "locked";

const NEXT_LATCH = { off: "once", once: "locked", locked: "off" } as const;

/** This class holds down the toolbar's Ctrl and Alt, which a finger cannot hold while it types. */
export class Latches {
  readonly state = createStore<Record<Modifier, Latch>>(() => ({ ctrl: "off", alt: "off" }));

  constructor(private readonly onStep: () => void) {}

  /** Steps a modifier from off, to the next key only, to locked, and back to off. */
  step(modifier: Modifier): void {
    this.state.setState((state) => ({ [modifier]: NEXT_LATCH[state[modifier]] }));
    this.onStep();
  }

  release(modifier: Modifier): void {
    this.state.setState({ [modifier]: "off" });
  }

  /** Gives `keys` with the modifiers that are held, and releases those that were held for one key. */
  applyTo(keys: string): string {
    const { ctrl, alt } = this.state.getState();
    if (ctrl === "once") this.release("ctrl");
    if (alt === "once") this.release("alt");
    return withModifiers(keys, { ctrl: ctrl !== "off", alt: alt !== "off" });
  }
}
