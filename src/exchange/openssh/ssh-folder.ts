import { groupBy } from "~/utils/group-by";
import { matchesWildcard } from "~/utils/wildcard";
import { ImportError } from "../import-error";
import type { SourceFile } from "../source-files";
import { includedPaths } from "./blocks";
import { Budget } from "./budget";
import { WILDCARD } from "./patterns";
import { lastNameOf, SshFile } from "./ssh-file";

/** Mail, browsers and Windows add a number or `.txt` to a name. */
const MAIN_CONFIG_NAME = /^(?:ssh_)?config(?: ?\(\d+\)| \d+)?(?:\.txt)?$/i;
const HOME = /^(?:~[^/]*|\$\{HOME\}|\/root|(?:[a-z]:)?\/(?:home|users)\/[^/]+)\//i;

/** This class holds the files of an import, and finds among them those that a config names by their paths on a computer. */
export class SshFolder {
  /** The files are in the order in which ssh would include them. */
  readonly files: readonly SshFile[];
  private readonly mainConfig: SshFile | undefined;
  /** These names lead to the folder that stands for `~/.ssh`. */
  private readonly root: string[];
  private readonly filesByName: Map<string, SshFile[]>;
  private readonly included = new Map<string, SshFile[] | undefined>();
  private readonly budget = new Budget();
  private allIncludedPaths?: string[];

  constructor(sources: readonly SourceFile[]) {
    this.files = sources
      .map((source) => new SshFile(source))
      .sort((a, b) => (a.path < b.path ? -1 : +(a.path > b.path)));
    this.filesByName = groupBy(this.files, ({ name }) => name);

    const rank = ({ path, name }: SshFile): number => 2 * path.split("/").length + (name === "config" ? 0 : 1);
    const topFirst = [...this.files].sort((a, b) => rank(a) - rank(b));
    this.mainConfig = topFirst.find(({ name }) => MAIN_CONFIG_NAME.test(name));
    const topFile = this.mainConfig ?? topFirst.find(({ kind }) => kind !== "other");
    this.root = topFile?.path.split("/").slice(0, -1) ?? [];
  }

  /** Lists the files to start reading at: the one named `config`, or else each config that no other includes. */
  mainConfigs(): SshFile[] {
    // Without the main file, the files that it includes would give their hosts other settings.
    if (this.mainConfig?.isReadableConfig === false) throw new ImportError("notAConfig");
    if (this.mainConfig) return [this.mainConfig];
    const included = new Set(this.includedPaths().flatMap((path) => this.findIncluded(path) ?? []));
    const configs = this.current("config");
    const outermost = configs.filter((file) => !included.has(file));
    return outermost.length > 0 ? outermost : configs;
  }

  /** Lists the files of a kind, without backups, unless the user picked nothing else. */
  current(kind: SshFile["kind"]): SshFile[] {
    return this.files.filter((file) => file.kind === kind && (!file.isBackup || this.files.length === 1));
  }

  /** Finds the file at `path`. A loose file is taken by its name. */
  find(path: string): SshFile | undefined {
    const place = this.locate(path)?.join("/");
    const named = this.filesByName.get(lastNameOf(path.normalize())) ?? [];
    return named.find((file) => file.path === place) ?? named.find(({ isLoose }) => isLoose);
  }

  /** Finds the files that one path of an `Include` stands for. It gives undefined unless they can all be read. */
  findIncluded(path: string): SshFile[] | undefined {
    if (!this.included.has(path)) {
      // Whelk expands no character class, token or variable.
      const found = /[[%$]/.test(path.replace(HOME, "")) ? undefined : (this.glob(path) ?? this.findLoose(path));
      this.included.set(path, found?.every((file) => file.isReadableConfig) ? found : undefined);
    }
    return this.included.get(path);
  }

  /** Turns a path on the computer into the names that lead to it here, or undefined if it lies outside the files. */
  private locate(written: string): string[] | undefined {
    const path = written.normalize().replaceAll("\\", "/");
    const relative = path.replace(/^.*?\/\.ssh\//, "").replace(HOME, "../");
    if (/^(?:[a-z]:)?\//i.test(relative)) return undefined;
    const names = [...this.root];
    for (const name of relative.split("/")) {
      if (name === ".." && names.pop() === undefined) return undefined;
      if (!["", ".", ".."].includes(name)) names.push(name);
    }
    return names;
  }

  private glob(path: string): SshFile[] | undefined {
    const patterns = this.locate(path);
    if (!patterns) return undefined;
    if (!WILDCARD.test(path)) {
      const file = this.find(path);
      return file && !file.isLoose ? [file] : undefined;
    }
    const siblings = this.files.filter((file) => {
      const names = file.path.split("/");
      this.budget.spend(names.length);
      if (file.isLoose || names.length !== patterns.length) return false;
      return names.slice(0, -1).every((name, index) => this.fits(patterns[index]!, name));
    });
    // A folder that is here is known to hold nothing more, so a pattern may rightly fit none of its files.
    return siblings.length > 0 ? siblings.filter(({ name }) => this.fits(patterns.at(-1)!, name)) : undefined;
  }

  /** A loose file has lost its folder, so it belongs to an `Include` only if no other has as good a claim to its name. */
  private findLoose(path: string): SshFile[] | undefined {
    const pattern = lastNameOf(path);
    const found: SshFile[] = [];
    for (const file of this.files) {
      if (!this.fits(pattern, file.name) || !file.isLoose || file === this.mainConfig) continue;
      if (pattern !== file.name && (file.kind !== "config" || file.isBackup)) continue;
      if (includedPathsOf(file).includes(path)) continue;
      const claims = this.includedPaths().filter((other) => this.fits(lastNameOf(other), file.name));
      const exact = claims.filter((other) => lastNameOf(other) === file.name);
      const best = exact.length > 0 ? exact : claims;
      if (!best.includes(path)) continue;
      if (best.length > 1) return undefined;
      found.push(file);
    }
    return found.length > 0 ? found : undefined;
  }

  private includedPaths(): string[] {
    return (this.allIncludedPaths ??= [...new Set(this.current("config").flatMap(includedPathsOf))]);
  }

  /** As in a shell, a wildcard does not stand for the dot that starts a name. */
  private fits(pattern: string, name: string): boolean {
    this.budget.spendOnMatch(pattern, name);
    return name.startsWith(".") === pattern.startsWith(".") && matchesWildcard(pattern, name);
  }
}

function includedPathsOf({ lines }: SshFile): string[] {
  return lines.filter(({ keyword }) => keyword === "include").flatMap(includedPaths);
}
