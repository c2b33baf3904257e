import { unknownRules } from "~/keychain/host-key-rules";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import { emptyPlan, type ImportChoices, type ImportPlan, type Planner } from "../plan";
import { type Config, readConfig } from "./blocks";
import { Budget } from "./budget";
import { HostPlanner } from "./host-planner";
import { KeyChooser } from "./key-chooser";
import { type KeyFileContext, type KeyFiles, readKeyFiles, savedKeysOf } from "./key-files";
import { findKnownHostsFiles, type KnownHostsFile, readKnownHosts } from "./known-hosts";
import { Resolver, UsernameNeeded } from "./resolver";
import type { SshFile } from "./ssh-file";
import { SshFolder } from "./ssh-folder";

export interface SshImportContext extends KeyFileContext {
  /** Asks for the username of the hosts that have no `User`. No answer cancels the plan. */
  askUsername(suggestion: string | undefined): Promise<string | undefined>;
}

/** Opens the folder's keys, and returns the planner for its config, keys and known hosts. */
export async function readSshFolder(folder: SshFolder, context: SshImportContext): Promise<Planner> {
  const keyFiles = await readKeyFiles(folder, context);
  const knownHosts = new Map<SshFile, KnownHostsFile>();
  let defaultUser: string | undefined;

  async function addKnownHosts(plan: ImportPlan, files: Set<SshFile>): Promise<void> {
    for (const file of files) if (!knownHosts.has(file)) knownHosts.set(file, await readKnownHosts(file));
    const contents = [...files].map((file) => knownHosts.get(file)!);
    plan.hostKeyRules = unknownRules(
      context.store,
      contents.flatMap(({ rules }) => rules),
    );
    if (plan.hostKeyRules.length > MOST_RECORDS) throw new ImportError("tooMany");
    plan.notes = plan.notes.concat(contents.flatMap(({ notes }) => notes));
  }

  return async function planWith(choices): Promise<ImportPlan | undefined> {
    try {
      const { plan, config } = planConfig(folder, keyFiles, context, choices, defaultUser);
      const knownHostsFiles = findKnownHostsFiles(folder, config.knownHostsPaths);
      await addKnownHosts(plan, knownHostsFiles);
      for (const file of folder.files) {
        if (config.files.has(file) || knownHostsFiles.has(file)) continue;
        const isWorthNaming = ["config", "knownHosts", "other"].includes(file.kind) && file.text.trim() !== "";
        if (file.isWhelkExport) plan.notes.push({ reason: "exportAmongFiles", text: file.path });
        else if (isWorthNaming) plan.notes.push({ reason: "unusedFile", text: file.path });
      }
      return plan;
    } catch (error) {
      if (!(error instanceof UsernameNeeded)) throw error;
      defaultUser = (await context.askUsername(guessUsername(folder)))?.trim();
      return defaultUser === undefined ? undefined : planWith(choices);
    }
  };
}

function planConfig(
  folder: SshFolder,
  keyFiles: KeyFiles,
  context: SshImportContext,
  choices: ImportChoices,
  defaultUser: string | undefined,
): { plan: ImportPlan; config: Config } {
  const plan = emptyPlan();
  const budget = new Budget();
  const answered = new Map(Array.from(choices.includes, ([path, files]) => [path, new SshFolder(files).files]));
  const missingIncludes = new Set<string>();
  const includedByName = new Set<SshFile>();

  function findIncluded(path: string): readonly SshFile[] | undefined {
    const found = folder.findIncluded(path);
    for (const file of found ?? []) if (file.isLoose) includedByName.add(file);
    if (found) return found;
    missingIncludes.add(path);
    if (answered.get(path)?.some((file) => !file.isReadableConfig)) throw new ImportError("notAConfig");
    return answered.get(path);
  }

  const config = readConfig(folder.mainConfigs(), findIncluded, budget);
  const resolver = new Resolver(config, defaultUser, budget);
  const keyChooser = new KeyChooser(folder, keyFiles.identities, savedKeysOf(context), choices.offerSavedKeys);
  plan.notes = [...keyFiles.notes, ...config.notes];
  new HostPlanner(context, plan, config, keyChooser, choices).addAliases(resolver);
  plan.keys = [...keyChooser.keys];
  plan.missingIncludes = [...missingIncludes];
  for (const { path } of includedByName) plan.notes.push({ reason: "includedByName", text: path });
  for (const { line, uncertain } of resolver.unused) {
    if (line && !uncertain) plan.notes.push({ reason: "unmatched", text: line.words.join(" "), line });
  }
  return { plan, config };
}

/** ssh-keygen puts `user@computer` at the end of a public key, unless it is given a comment such as a mail address. */
function guessUsername(folder: SshFolder): string | undefined {
  const ownKeys = folder.files.filter(({ name }) => /^id_\w+\.pub$/.test(name));
  return ownKeys.map(({ text }) => / ([\w.-]+)@[\w-]+(?:\.local)?\s*$/.exec(text)?.[1]).find(Boolean);
}
