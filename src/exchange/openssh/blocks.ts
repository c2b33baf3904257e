import type { ForwardRequest } from "~/ssh/forward";
import { ImportError } from "../import-error";
import { MOST_LINES, MOST_RECORDS } from "../limits";
import type { Note } from "../plan";
import type { Budget } from "./budget";
import { type Condition, readConditions } from "./conditions";
import { type Option, type OptionName, readDirective, ROUTE_OPTIONS } from "./directives";
import { type Line, noteOn } from "./lines";
import type { SshFile } from "./ssh-file";

export interface Settings {
  options: Partial<Record<OptionName, Option>>;
  forwards: ForwardRequest[];
  /** These are the `IdentityFile` and `CertificateFile` lines. */
  keyLines: Line[];
}

export interface Block extends Settings {
  position: number;
  /** This is the `Host` or `Match` line. The start of a file has none, and neither have the lines after an `Include`. */
  line?: Line;
  /** The block applies only where this earlier one does, which holds the `Include` that led here. */
  parent?: Block;
  conditions: Condition[];
  /** The block has a further condition that cannot be tested, so none of its values is used. */
  uncertain: boolean;
}

export interface Config {
  blocks: Block[];
  /** This holds each name that a `Host` line spells out, with the first line that does. */
  aliases: Map<string, Line>;
  /** `Match final` makes ssh read the file a second time, for the host's address. */
  readsTwice: boolean;
  files: Set<SshFile>;
  knownHostsPaths: Set<string>;
  notes: Note[];
}

/** Gives the files that one path of an `Include` stands for, or undefined if they are not known. */
type FindIncluded = (path: string) => readonly SshFile[] | undefined;

/** ssh gives up at this depth too. */
const DEEPEST_INCLUDE = 16;

/** Reads `mainFiles`, and the files that they include, as one config. */
export function readConfig(mainFiles: readonly SshFile[], findIncluded: FindIncluded, budget: Budget): Config {
  const config: Config = {
    blocks: [],
    aliases: new Map(),
    readsTwice: false,
    files: new Set(),
    knownHostsPaths: new Set(),
    notes: [],
  };
  let linesLeft = MOST_LINES;

  function readFile(file: SshFile, parent: Block | undefined, depth: number): void {
    if (depth > DEEPEST_INCLUDE) throw new ImportError("includeLoop");
    linesLeft -= Math.max(file.lines.length, 1);
    if (linesLeft < 0) throw new ImportError("tooComplex");
    if (config.files.has(file)) budget.spend(file.text.length);
    config.files.add(file);

    let opened = addBlock(config, parent);
    let block = opened;
    for (const line of file.lines) {
      if (line.keyword === "host" || line.keyword === "match") {
        block = opened = openBlock(config, parent, line);
      } else if (line.keyword === "include") {
        for (const path of includedPaths(line)) {
          const included = findIncluded(path);
          // A file that is not here might give any host another address or route.
          for (const name of included ? [] : ROUTE_OPTIONS) {
            block.options[name] ??= { value: undefined, line, unknown: "inInclude" };
          }
          for (const each of included ?? []) readFile(each, opened, depth + 1);
          block = addBlock(config, opened);
        }
      } else {
        readSetting(config, block, line);
      }
    }
  }

  for (const file of mainFiles) readFile(file, undefined, 0);
  return config;
}

/** Lists the paths of an `Include`. A line with a quote left open gives one path that is never found. */
export function includedPaths({ words, text }: Line): string[] {
  return words.length > 0 ? words : [text];
}

function addBlock({ blocks }: Config, parent: Block | undefined): Block {
  const uncertain = parent?.uncertain ?? false;
  const block = { position: blocks.length, parent, conditions: [], uncertain, options: {}, forwards: [], keyLines: [] };
  blocks.push(block);
  return block;
}

function openBlock(config: Config, parent: Block | undefined, line: Line): Block {
  const { conditions, untestable } = readConditions(line);
  const block = Object.assign(addBlock(config, parent), { line, conditions });
  if (untestable) {
    block.uncertain = true;
    config.notes.push(noteOn(line, untestable));
  }
  if (line.keyword === "match") config.readsTwice ||= line.words.some((word) => word.toLowerCase() === "final");
  for (const name of line.keyword === "host" && !untestable ? conditions[0]!.patterns.names : []) {
    if (!config.aliases.has(name)) config.aliases.set(name, line);
    if (config.aliases.size > MOST_RECORDS) throw new ImportError("tooMany");
  }
  return block;
}

function readSetting(config: Config, block: Block, line: Line): void {
  const { option: [name, option] = [], forward, namesKeyFile, reason } = readDirective(line);
  if (block.uncertain) {
    if (name && ROUTE_OPTIONS.includes(name)) block.options[name] ??= { value: undefined, line, unknown: "uncertain" };
    config.notes.push(noteOn(line, "skippedBlock"));
    return;
  }
  if (name) block.options[name] ??= option;
  if (forward) block.forwards.push(forward);
  if (namesKeyFile) block.keyLines.push(line);
  if (line.keyword === "userknownhostsfile") for (const path of line.words) config.knownHostsPaths.add(path);
  if (reason) config.notes.push(noteOn(line, reason));
}
