import type { Block } from "./blocks";
import type { Budget } from "./budget";
import { WILDCARD } from "./patterns";

/**
 * Finds the few blocks that could apply to a name, so that a host need not be tried against them all. A pattern with
 * wildcards is filed under its rarest literal piece, which any name that it fits has to contain.
 */
export class BlockIndex {
  private readonly byName = new Map<string, Block[]>();
  private readonly byPiece = new Map<string, Block[]>();
  private readonly pieceLengths: number[];

  constructor(
    blocks: Block[],
    private readonly budget: Budget,
  ) {
    const uses = new Map<string, number>();
    for (const pattern of blocks.flatMap(patternsOf)) {
      for (const piece of pattern.split(WILDCARD)) uses.set(piece, (uses.get(piece) ?? 0) + 1);
    }
    uses.set("", Infinity);

    for (const block of blocks) {
      for (const pattern of patternsOf(block)) {
        const key = pattern
          .split(WILDCARD)
          .reduce((best, piece) => (uses.get(piece)! < uses.get(best)! ? piece : best));
        const index = key === pattern ? this.byName : this.byPiece;
        if (!index.get(key)?.push(block)) index.set(key, [block]);
      }
    }
    this.pieceLengths = [...new Set(Array.from(this.byPiece.keys(), ({ length }) => length))].filter(Boolean);
  }

  /** In the order of the file. */
  find(...names: string[]): Block[] {
    const found = new Set<Block>();
    const take = (blocks: Block[] = []) => {
      this.budget.spend(1 + blocks.length);
      for (const block of blocks) found.add(block);
    };

    take(this.byPiece.get(""));
    for (const name of names.map((each) => each.toLowerCase())) {
      take(this.byName.get(name));
      this.budget.spend(this.pieceLengths.length);
      for (const length of this.pieceLengths) {
        for (let at = 0; at + length <= name.length; at++) take(this.byPiece.get(name.slice(at, at + length)));
      }
    }
    return [...found].sort((a, b) => (a.line?.number ?? 0) - (b.line?.number ?? 0));
  }
}

/** One of these fits the alias or the address of every host that the block applies to. */
function patternsOf({ conditions }: Block): string[] {
  const naming = conditions.find(({ subject, negated }) => !negated && subject !== "user" && subject !== "final");
  return naming?.patterns.positive.map((pattern) => pattern.toLowerCase()) ?? ["*"];
}
