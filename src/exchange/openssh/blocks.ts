import type { ForwardRequest } from "~/ssh/forward";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import type { Note } from "../plan";
import { type Condition, readConditions } from "./conditions";
import { type Option, type OptionName, readDirective } from "./directives";
import { type Line, noteOn } from "./lines";
import { WILDCARD } from "./patterns";

export interface Settings {
  options: Partial<Record<OptionName, Option>>;
  forwards: ForwardRequest[];
}

export interface Block extends Settings {
  /** The `Host` or `Match` line. What comes before the first has none, and applies to every host. */
  line?: Line;
  conditions: Condition[];
}

export interface Config {
  /** Only those that set something. */
  blocks: Block[];
  /** Each name that a `Host` line spells out, with the first line that does. */
  aliases: Map<string, Line>;
  /** `Match final` makes ssh read the file a second time, for the host's address. */
  readsTwice: boolean;
  notes: Note[];
}

export function readConfig(lines: Line[]): Config {
  let block: Block | undefined = { conditions: [], options: {}, forwards: [] };
  const config: Config = { blocks: [block], aliases: new Map(), readsTwice: false, notes: [] };
  // Joined files repeat `Host *`. What an earlier block with the same patterns has set is dropped from the later ones.
  const settledByPatterns = new Map<string, Set<string>>();
  let settled = new Set<string>();
  const isNew = (setting: string) => !settled.has(setting) && Boolean(settled.add(setting));

  for (const line of lines) {
    if (line.keyword === "host" || line.keyword === "match") {
      block = openBlock(config, line);
      const patterns = JSON.stringify(line.keyword === "host" ? line.words : line.number);
      settled = settledByPatterns.get(patterns) ?? new Set();
      settledByPatterns.set(patterns, settled);
    } else if (block) {
      const { option, forward, reason } = readDirective(line);
      if (option && isNew(option[0])) block.options[option[0]] = option[1];
      if (forward && isNew(JSON.stringify(forward))) block.forwards.push(forward);
      if (reason) config.notes.push(noteOn(line, reason));
    } else {
      config.notes.push(noteOn(line, "skippedBlock"));
    }
  }
  config.blocks = config.blocks.filter(({ options, forwards }) => Object.keys(options).length + forwards.length > 0);
  return config;
}

/** Undefined for a block that is left out. */
function openBlock(config: Config, line: Line): Block | undefined {
  const conditions = readConditions(line);
  if (line.keyword === "match") config.readsTwice ||= line.words.some((word) => word.toLowerCase() === "final");
  if (typeof conditions === "string") {
    config.notes.push(noteOn(line, conditions));
    return undefined;
  }
  for (const word of line.keyword === "host" ? line.words : []) {
    if (!word.startsWith("!") && !WILDCARD.test(word) && !config.aliases.has(word)) config.aliases.set(word, line);
    if (config.aliases.size > MOST_RECORDS) throw new ImportError("tooMany");
  }
  const block = { line, conditions, options: {}, forwards: [] };
  config.blocks.push(block);
  return block;
}
