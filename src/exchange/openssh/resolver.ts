import { lowerCaseHost } from "~/addresses/address";
import { BlockIndex } from "./block-index";
import type { Block, Config, Settings } from "./blocks";
import { Budget } from "./budget";
import type { Condition } from "./conditions";
import { expandTokens } from "./directives";

/** ssh would use the name of the computer's account here, which the file does not hold. */
export class UsernameNeeded extends Error {
  override readonly name = "UsernameNeeded";
}

export interface Resolved extends Settings {
  /** `HostName` with its tokens replaced, or else the alias. Empty when that cannot be done. */
  address: string;
}

interface Pass {
  alias: string;
  final: boolean;
  found: Resolved;
}

/** Trying a block costs about as much as comparing this many characters. */
const STEPS_A_BLOCK = 8;

/** Tells whether `CanonicalizeHostname` is on, with which ssh reads the file a second time for the host's address. */
export function canonicalizes({ options }: Settings): boolean {
  return ["yes", "true", "always"].includes(options.canonicalizehostname?.value ?? "");
}

/** Gathers the settings of an alias, as `ssh -G` does. */
export class Resolver {
  /** The blocks that have applied to no alias so far. */
  readonly unused: Set<Block>;
  private readonly budget = new Budget();
  private readonly index: BlockIndex;
  private readonly resolved = new Map<string, Resolved>();

  constructor(
    private readonly config: Config,
    private readonly defaultUser: string | undefined,
  ) {
    this.unused = new Set(config.blocks);
    this.index = new BlockIndex(config.blocks, this.budget);
  }

  resolve(alias: string): Resolved {
    let found = this.resolved.get(alias);
    if (found) return found;
    // The address tells which `Match host` blocks are worth trying, so it is found first.
    const { address } = this.walk(
      this.index.find(alias).filter(({ options }) => options.hostname || options.user),
      alias,
    );
    const blocks = this.index.find(alias, address);
    found = this.walk(blocks, alias);
    if (this.config.readsTwice || canonicalizes(found)) this.walk(blocks, alias, found);
    this.resolved.set(alias, found);
    return found;
  }

  userOf({ options }: Settings): string {
    const user = options.user ? (options.user.value ?? "") : this.defaultUser;
    if (user === undefined) throw new UsernameNeeded();
    return user;
  }

  /** With the result of a first pass, this is the final one, which adds to it. */
  private walk(blocks: Block[], alias: string, first?: Resolved): Resolved {
    const found = first ?? { address: alias, options: {}, forwards: [] };
    const pass = { alias, found, final: first !== undefined };
    for (const block of blocks) {
      const { conditions, options, forwards } = block;
      this.budget.spend(STEPS_A_BLOCK * (conditions.length + forwards.length));
      if (!conditions.every((condition) => this.holds(condition, pass) !== condition.negated)) continue;

      this.unused.delete(block);
      if (options.hostname && !found.options.hostname && !pass.final) {
        found.address = expandTokens(options.hostname.value ?? "", { h: alias }) ?? "";
      }
      found.options = { ...options, ...found.options };
      for (const forward of forwards) found.forwards.push(forward);
    }
    found.address = lowerCaseHost(found.address);
    return found;
  }

  private holds({ subject, patterns }: Condition, { alias, final, found }: Pass): boolean {
    switch (subject) {
      case "final":
        return final;
      case "name":
        return patterns.matches(final ? found.address : alias, this.budget);
      case "host":
        return patterns.matches(found.address.toLowerCase(), this.budget);
      case "originalhost":
        return patterns.matches(alias.toLowerCase(), this.budget);
      case "user":
        return patterns.matches(this.userOf(found), this.budget);
    }
  }
}
