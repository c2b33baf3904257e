import { type Certificate, CertificateError, parseCertificate, validityOf } from "~/keychain/certificate";
import { conversionCommand, keyProblem } from "~/keychain/key-problem";
import { cleanKeyText } from "~/keychain/key-text";
import type { PreparedKey } from "~/keychain/keychain";
import { hasCode } from "~/errors/app-error";
import { shortenName } from "~/store/copy-name";
import type { KeyCredential } from "~/store/credentials";
import type { ImportContext, Note, PlannedKey } from "../plan";
import type { SshFile } from "./ssh-file";
import type { SshFolder } from "./ssh-folder";

export interface KeyFileContext extends ImportContext {
  /** Asks for a key's passphrase until `open` resolves for one, or the user gives up. */
  askPassphrase(fileName: string, open: (passphrase: string) => Promise<void>): Promise<unknown>;
}

/** An identity is a key with at most one certificate, which is what one credential holds. */
export interface Identity {
  key: PlannedKey;
  /** It is a key's second certificate, and is imported only if a host uses it. */
  isExtra: boolean;
}

export interface KeyFiles {
  /** Each private key and certificate that can be used leads to its identity. */
  identities: Map<SshFile, Identity>;
  notes: Note[];
}

interface CertificateFile {
  file: SshFile;
  certificate: Certificate;
}

/** Opens the folder's private keys and pairs them with their certificates. It stores nothing. */
export async function readKeyFiles(folder: SshFolder, context: KeyFileContext): Promise<KeyFiles> {
  const identities = new Map<SshFile, Identity>();
  const notes: Note[] = [];
  const certificates = folder.current("certificate").flatMap(readUserCertificate);
  const byFingerprint = new Map<string, Identity>();
  const opener = new KeyOpener(context);

  for (const file of folder.files.filter(({ kind }) => kind === "privateKey")) {
    const prepared = await opener.open(file).catch((error: unknown) => {
      notes.push(noteOnKey(file, error));
    });
    if (!prepared) continue;
    const { fingerprint } = prepared.fields;
    if (!byFingerprint.has(fingerprint)) {
      const [first, ...others] = certificatesOf(file, fingerprint, certificates);
      const identity = { key: planKey(context, file.name, prepared, first?.certificate, false), isExtra: false };
      byFingerprint.set(fingerprint, identity);
      if (first) identities.set(first.file, identity);
      for (const other of others) {
        const name = `${file.name} (${other.file.name})`;
        identities.set(other.file, { key: planKey(context, name, prepared, other.certificate, true), isExtra: true });
      }
      if (first && validityOf(first.certificate) === "expired") {
        notes.push({ reason: "expiredCertificate", text: first.file.path });
      }
    }
    identities.set(file, byFingerprint.get(fingerprint)!);
  }

  for (const file of folder.current("certificate")) {
    if (!identities.has(file)) notes.push({ reason: "badCertificate", text: file.path });
  }
  return { identities, notes };
}

/** An opener asks for as few passphrases as it can. */
class KeyOpener {
  /** These passphrases have opened a key of this import, and people often use one for several. */
  private readonly typed: string[] = [];
  private savedKeys?: Map<string, PreparedKey>;

  constructor(private readonly context: KeyFileContext) {}

  /** Rejects as `Keychain.addKey` does, and with `passphraseNeeded` if the user gives none. */
  async open(file: SshFile): Promise<PreparedKey> {
    const { keychain } = this.context;
    const privateKey = cleanKeyText(file.text);
    let prepared = (this.savedKeys ??= await this.readSavedKeys()).get(privateKey);
    let locked: unknown;
    for (const passphrase of [undefined, ...this.typed]) {
      prepared ??= await keychain.prepareKey({ privateKey, passphrase }).catch((error: unknown) => {
        if (!hasCode(error, "passphraseNeeded", "wrongPassphrase")) throw error;
        locked ??= error;
        return undefined;
      });
    }
    if (prepared) return prepared;

    await this.context.askPassphrase(file.name, async (passphrase) => {
      prepared = await keychain.prepareKey({ privateKey, passphrase });
      this.typed.unshift(passphrase);
    });
    return prepared ?? Promise.reject(locked);
  }

  /** Files the keychain's keys by their text. One that cannot be read is left out, so its file is opened anew. */
  private async readSavedKeys(): Promise<Map<string, PreparedKey>> {
    const saved = new Map<string, PreparedKey>();
    for (const key of savedKeysOf(this.context)) {
      const { id, name, createdAt, secretRef, certificate, ...fields } = key;
      const secret = await this.context.keychain.readSecret(key).catch(() => undefined);
      if (secret) saved.set(secret.privateKey, { secret, fields });
    }
    return saved;
  }
}

/** Says why a key is left out. Any other error is thrown again. */
function noteOnKey({ path, text }: SshFile, error: unknown): Note {
  const { field, message } = keyProblem(error) ?? {};
  if (!field) throw error;
  if (field === "passphrase") return { reason: "skippedKey", text: path };
  return { reason: "badKey", text: path, message, command: conversionCommand(message, text) };
}

export function savedKeysOf({ store }: ImportContext): KeyCredential[] {
  return store.credentials.all().filter((credential) => credential.type === "privateKey");
}

function readUserCertificate(file: SshFile): CertificateFile[] {
  try {
    const certificate = parseCertificate(file.text);
    return certificate.kind === "user" ? [{ file, certificate }] : [];
  } catch (error) {
    if (!(error instanceof CertificateError)) throw error;
    return [];
  }
}

/** Lists a key's certificates. The one that ssh loads unasked comes first, and then those that last longest. */
function certificatesOf(key: SshFile, fingerprint: string, all: CertificateFile[]): CertificateFile[] {
  const isBeside = ({ file }: CertificateFile): number => Number(file.path === `${key.path}-cert.pub`);
  return all
    .filter(({ certificate }) => certificate.key.fingerprint === fingerprint)
    .sort((a, b) => isBeside(b) - isBeside(a) || b.certificate.validBefore - a.certificate.validBefore || 0);
}

/**
 * The keychain's own copy of a key is used where it has one. That gives the files nothing new, since they hold the
 * private key. A saved certificate gives way only to a later one from the same authority for the same principals.
 */
function planKey(
  context: ImportContext,
  name: string,
  prepared: PreparedKey,
  certificate: Certificate | undefined,
  isExtra: boolean,
): PlannedKey {
  const { fingerprint, hasPassphrase } = prepared.fields;
  const purposeOf = ({ authority, principals }: Certificate): string => [authority.fingerprint, ...principals].join();
  const copies = savedKeysOf(context)
    .filter((saved) => saved.fingerprint === fingerprint)
    .map((saved) => ({ saved, held: saved.certificate ? parseCertificate(saved.certificate) : undefined }));
  const { saved, held } =
    copies.find(({ held }) => !certificate || (held && purposeOf(held) === purposeOf(certificate))) ??
    copies.find(({ held }) => !held && !isExtra) ??
    {};
  if (!saved) {
    return {
      id: context.newId(),
      name: shortenName(name),
      fingerprint,
      hasPassphrase,
      prepared,
      certificate: certificate?.line,
    };
  }
  const isNewer = certificate && (!held || certificate.validBefore > held.validBefore);
  return {
    id: saved.id,
    name: saved.name,
    fingerprint,
    hasPassphrase: saved.hasPassphrase,
    certificate: isNewer ? certificate.line : undefined,
  };
}
