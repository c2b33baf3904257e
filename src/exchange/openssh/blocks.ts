import type { ForwardRequest } from "~/ssh/forward";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import type { Note } from "../plan";
import { type Condition, readConditions } from "./conditions";
import { type Option, type OptionName, readDirective, ROUTE_OPTIONS } from "./directives";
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
  /** The block has a further condition that cannot be tested, so none of its values is used. */
  uncertain?: boolean;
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
  let block: Block = { conditions: [], options: {}, forwards: [] };
  const config: Config = { blocks: [block], aliases: new Map(), readsTwice: false, notes: [] };
  // Joined files repeat `Host *`. What an earlier block with the same patterns has set is dropped from the later ones.
  const settledByPatterns = new Map<string, Set<string>>();
  let settled = new Set<string>();
  const isNew = (setting: string) => !settled.has(setting) && Boolean(settled.add(setting));
  const setOption = (name: OptionName, option: Option) => {
    if (isNew(name)) block.options[name] = option;
  };

  for (const line of lines) {
    if (line.keyword === "host" || line.keyword === "match") {
      block = openBlock(config, line);
      const patterns = JSON.stringify(line.keyword === "host" && !block.uncertain ? line.words : line.number);
      settled = settledByPatterns.get(patterns) ?? new Set();
      settledByPatterns.set(patterns, settled);
      continue;
    }
    const { option, forward, reason } = readDirective(line);
    // A file that is included for certain hosts alone is likely to say how they are reached.
    if (reason === "include" && namesHosts(block))
      setOption("proxyjump", { value: undefined, line, unknown: "inInclude" });
    if (block.uncertain) {
      if (option && ROUTE_OPTIONS.includes(option[0]))
        setOption(option[0], { value: undefined, line, unknown: "uncertain" });
      config.notes.push(noteOn(line, "skippedBlock"));
    } else {
      if (option) setOption(...option);
      if (forward && isNew(JSON.stringify(forward))) block.forwards.push(forward);
      if (reason) config.notes.push(noteOn(line, reason));
    }
  }
  config.blocks = config.blocks.filter(({ options, forwards }) => Object.keys(options).length + forwards.length > 0);
  return config;
}

function namesHosts({ conditions }: Block): boolean {
  return conditions.some(({ subject, patterns }) => subject !== "final" && !patterns.positive.includes("*"));
}

function openBlock(config: Config, line: Line): Block {
  const { conditions, untestable } = readConditions(line);
  if (line.keyword === "match") config.readsTwice ||= line.words.some((word) => word.toLowerCase() === "final");
  if (untestable) config.notes.push(noteOn(line, untestable));
  for (const word of line.keyword === "host" && !untestable ? line.words : []) {
    if (!word.startsWith("!") && !WILDCARD.test(word) && !config.aliases.has(word)) config.aliases.set(word, line);
    if (config.aliases.size > MOST_RECORDS) throw new ImportError("tooMany");
  }
  const block = { line, conditions, uncertain: Boolean(untestable), options: {}, forwards: [] };
  config.blocks.push(block);
  return block;
}
