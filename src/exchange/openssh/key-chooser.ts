import { isNone } from "~/addresses/ssh-command";
import type { Host } from "~/store/hosts";
import type { Note, PlannedKey } from "../plan";
import { expandTokens, isOff, isOn } from "./directives";
import type { KeyFiles } from "./key-files";
import type { Line } from "./lines";
import type { Stop } from "./route";
import { lastNameOf } from "./ssh-file";
import type { SshFolder } from "./ssh-folder";

export interface ChosenKeys {
  fields: Pick<Host, "authMethod" | "credentialId" | "candidateKeyIds">;
  forwardedKeyIds?: string[];
  /** The config names the keys, which are otherwise a guess. */
  areNamed: boolean;
  /** The keychain has other keys, and the host could be offered them. */
  couldUseSavedKeys: boolean;
  notes: Note[];
}

/** ssh tries the keys with these names when a config names none. */
const DEFAULT_KEY_NAMES = ["id_rsa", "id_ecdsa", "id_ed25519"];
/** OpenSSH's server hangs up after six refusals, and a password may have to follow the keys. */
const MOST_GUESSES = 4;

/** A key chooser works out which keys each host signs in with, and which it forwards. */
export class KeyChooser {
  /** These keys are imported. A key's further certificates join them once a host uses one. */
  readonly keys: Set<PlannedKey>;
  private readonly defaultKeys: PlannedKey[];
  /** The computer's agent may hold any of the folder's keys. */
  private readonly agentKeys: PlannedKey[];
  private readonly otherSavedKeys: PlannedKey[];

  constructor(
    private readonly folder: SshFolder,
    private readonly identities: KeyFiles["identities"],
    savedKeys: readonly PlannedKey[],
    private readonly offerSavedKeys: boolean,
  ) {
    this.keys = new Set([...identities.values()].flatMap(({ key, isExtra }) => (isExtra ? [] : key)));
    this.defaultKeys = DEFAULT_KEY_NAMES.flatMap((name) => this.keyAt(name) ?? []);
    this.agentKeys = [...new Set([...this.defaultKeys, ...this.keys])];
    this.otherSavedKeys = savedKeys.filter((saved) => !this.agentKeys.some((key) => isSameKey(key, saved)));
  }

  choose(stop: Stop): ChosenKeys {
    const { forwardagent, identitiesonly, preferredauthentications, pubkeyauthentication } = stop.settings.options;
    const notes: Note[] = [];
    const forwardedKeyIds = isOn(forwardagent) ? this.agentKeys.map(({ id }) => id) : [];
    if (isOn(forwardagent) && forwardedKeyIds.length === 0) {
      notes.push({ reason: "noKeyToForward", text: stop.label, line: forwardagent?.line });
    }
    const chosen: ChosenKeys = {
      fields: { authMethod: "password" },
      forwardedKeyIds: forwardedKeyIds.length > 0 ? forwardedKeyIds : undefined,
      areNamed: false,
      couldUseSavedKeys: false,
      notes,
    };
    if (isOff(pubkeyauthentication) || preferredauthentications?.value?.includes("publickey") === false) return chosen;

    const { found, missing } = this.findNamedKeys(stop);
    // `Host *` often lists keys that only some computers have, so a missing one matters only if none is found.
    for (const line of missing) {
      if (line.keyword === "certificatefile") notes.push({ reason: "missingCertificate", text: stop.label, line });
      else if (found.length === 0) notes.push({ reason: "missingKey", text: stop.label, line });
    }
    if (found.length > 0) return { ...chosen, fields: signInWith(found, true), areNamed: true };

    const missingNames = missing.flatMap(({ keyword, words }) =>
      keyword === "identityfile" ? lastNameOf(words[0]!) : [],
    );
    const fromFolder = missingNames.length > 0 ? [] : isOn(identitiesonly) ? this.defaultKeys : this.agentKeys;
    const saved = this.offerSavedKeys ? this.otherSavedKeys : [];
    const guesses = new Set([...saved.filter(({ name }) => missingNames.includes(name)), ...fromFolder, ...saved]);
    chosen.couldUseSavedKeys = this.otherSavedKeys.length > 0 && fromFolder.length < MOST_GUESSES;
    if (guesses.size > 0) chosen.fields = signInWith([...guesses].slice(0, MOST_GUESSES), false);
    // With this method and no credential, connecting offers the keychain's keys to choose from.
    else if (missing.length > 0 || chosen.couldUseSavedKeys) chosen.fields = { authMethod: "key" };
    return chosen;
  }

  /** As in ssh, certificates come before plain keys. */
  private findNamedKeys({ settings, alias, host, port, username }: Stop): { found: PlannedKey[]; missing: Line[] } {
    const tokens = {
      d: "~",
      h: host,
      n: alias,
      p: String(port),
      r: username,
      k: settings.options.hostkeyalias?.value ?? alias,
    };
    const found: PlannedKey[] = [];
    const missing: Line[] = [];
    for (const keyword of ["certificatefile", "identityfile"]) {
      for (const line of new Set(settings.keyLines)) {
        if (line.keyword !== keyword || isNone(line.words[0]!)) continue;
        const path = expandTokens(line.words[0]!, tokens) ?? "";
        // A config may name the public half, to pick one of an agent's keys.
        const key =
          this.keyAt(path) ?? (keyword === "identityfile" ? this.keyAt(path.replace(/\.pub$/, "")) : undefined);
        if (!key) missing.push(line);
        else if (!found.some((other) => (keyword === "identityfile" ? isSameKey(other, key) : other === key)))
          found.push(key);
      }
    }
    for (const key of found) this.keys.add(key);
    return { found, missing };
  }

  private keyAt(path: string): PlannedKey | undefined {
    const file = this.folder.find(path);
    return file && this.identities.get(file)?.key;
  }
}

function isSameKey(a: PlannedKey, b: PlannedKey): boolean {
  return a.fingerprint === b.fingerprint;
}

function signInWith(keys: PlannedKey[], areNamed: boolean): ChosenKeys["fields"] {
  const { id, hasPassphrase } = keys[0]!;
  const isCertain = areNamed && keys.length === 1;
  return {
    authMethod: hasPassphrase ? "keyPassphrase" : "key",
    credentialId: id,
    candidateKeyIds: isCertain ? undefined : keys.map((key) => key.id),
  };
}
