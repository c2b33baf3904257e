import { lowerCaseHost } from "~/addresses/address";
import type { Block, Config, Settings } from "./blocks";
import type { Budget } from "./budget";
import type { Condition } from "./conditions";
import { expandTokens, isOn } from "./directives";

/** ssh would use the name of the computer's account here, which the file does not hold. */
export class UsernameNeeded extends Error {
  override readonly name = "UsernameNeeded";
}

export interface Resolved extends Settings {
  /** The address is `HostName` with its tokens replaced, or else the alias. It is empty if a token is unknown. */
  address: string;
  /** A block that applies has the alias among its names, and not just a pattern that fits it. */
  isSpelledOut: boolean;
}

interface Pass {
  alias: string;
  final: boolean;
  found: Resolved;
}

const STEPS_A_BLOCK = 8;

/** A resolver gathers the settings of an alias, as `ssh -G` does. */
export class Resolver {
  /** These blocks set something, and have applied to no alias so far. */
  readonly unused: Set<Block>;
  /** A block that can apply only to certain names is filed under each. Every alias is tried against the rest. */
  private readonly blocksByName = new Map<string, Block[]>();
  private readonly wildcardBlocks: Block[] = [];
  private readonly resolved = new Map<string, Resolved>();

  constructor(
    private readonly config: Config,
    private readonly defaultUser: string | undefined,
    private readonly budget: Budget,
  ) {
    this.unused = new Set(config.blocks.filter(setsSomething));
    const parents = new Set(config.blocks.map(({ parent }) => parent));
    for (const block of config.blocks) {
      if (!block.line && !parents.has(block) && !this.unused.has(block)) continue;
      const names = onlyNamesOf(block);
      if (!names) this.wildcardBlocks.push(block);
      for (const name of names ?? [])
        if (!this.blocksByName.get(name)?.push(block)) this.blocksByName.set(name, [block]);
    }
    // Paying for these beforehand refuses a hopeless config at once.
    budget.spend(STEPS_A_BLOCK * config.aliases.size * this.wildcardBlocks.length);
  }

  resolve(alias: string): Resolved {
    let found = this.resolved.get(alias);
    if (found) return found;
    found = { address: alias, isSpelledOut: false, options: {}, forwards: [], keyLines: [] };
    this.walk({ alias, found, final: false });
    if (this.config.readsTwice || isOn(found.options.canonicalizehostname)) this.walk({ alias, found, final: true });
    this.resolved.set(alias, found);
    return found;
  }

  userOf({ options }: Settings): string {
    const user = options.user ? (options.user.value ?? "") : this.defaultUser;
    if (user === undefined) throw new UsernameNeeded();
    return user;
  }

  private walk(pass: Pass): void {
    const { alias, final, found } = pass;
    const named = this.blocksByName.get(final ? found.address : alias) ?? [];
    const applied = new Set<Block>();
    for (const block of [...named, ...this.wildcardBlocks].sort((a, b) => a.position - b.position)) {
      const { parent, conditions, options, forwards, keyLines } = block;
      this.budget.spend(1 + conditions.length);
      if (parent && !applied.has(parent)) continue;
      if (!conditions.every((condition) => this.holds(condition, pass) !== condition.negated)) continue;

      this.budget.spend(STEPS_A_BLOCK * (forwards.length + keyLines.length));
      applied.add(block);
      this.unused.delete(block);
      found.isSpelledOut ||= conditions.some(({ patterns }) => patterns.names.has(alias));
      if (options.hostname && !found.options.hostname && !final) {
        found.address = expandTokens(options.hostname.value ?? "", { h: alias }) ?? "";
      }
      found.options = { ...options, ...found.options };
      for (const forward of forwards) found.forwards.push(forward);
      for (const line of keyLines) found.keyLines.push(line);
    }
    found.address = lowerCaseHost(found.address);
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

function setsSomething({ options, forwards, keyLines }: Block): boolean {
  return Object.keys(options).length + forwards.length + keyLines.length > 0;
}

/** Gives the only names that a block can apply to, or undefined if there may be others. */
function onlyNamesOf({ line, conditions: [condition], parent }: Block): Set<string> | undefined {
  if (line?.keyword === "host" && condition?.patterns.matchesOnlyItsNames) return condition.patterns.names;
  return parent && onlyNamesOf(parent);
}
