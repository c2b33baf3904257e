import { atob } from "js-base64";
import { AppError } from "~/errors/app-error";
import type { PickedFile } from "~/services/device-files";
import { readPickedFile } from "~/services/picked-file";
import { KeyTextError, type KeyTextProblem } from "./key-text-error";
import { readPuttyFile } from "./putty-file";

export const KEY_SIZE_LIMIT = 64 * 1024;

/** JSON, .env files and source code spell line breaks and tabs like this. */
const ESCAPES = /\\[nrt]/g;
/** Mail, web pages, comments and string literals put these characters around a line. None is Base64. */
const WRAPPING = /[\s\u00ad\u200b-\u200f\u2060>|#"'`“”‘’\\]/g;
/** Phones and word processors turn two hyphens into a dash. */
const DASHES = /[\u2010-\u2015\u2212]/g;

const OPENING = /^([A-Z0-9]{0,16})PRIVATEKEY-+/;
/** With the line breaks gone, only the cipher tells where its IV ends and the key starts. */
const PEM_ENCRYPTION = /^Proc-Type:4,ENCRYPTEDDEK-Info:(DES(?:-EDE3)?-CBC,[\dA-F]{16}|AES-\d{3}-CBC,[\dA-F]{32})?/i;
const BASE64 = /^[A-Za-z\d+/]*={0,2}$/;
/** This identifier is found only in an ECDSA key that spells out its curve instead of naming it. */
const PRIME_FIELD_OID = "\x2a\x86\x48\xce\x3d\x01\x01";

/** These patterns tell what a text with no private key in it holds instead. The first match counts. */
const LOOKALIKES: [RegExp, KeyTextProblem][] = [
  [/(?:[ -~]\0){8}/, "utf16"],
  [/-END[A-Z]{0,16}PRIVATEKEY|b3BlbnNzaC1rZXktdjE/, "cutOff"],
  [/(?:ssh|ecdsa)-[\w@.-]{3,48}AAAA|-BEGIN[A-Z\d]{0,16}(?:PUBLICKEY|CERTIFICATE)/, "publicKey"],
  [/^0[^]{0,5}[\x02\x06]/, "der"],
];

/** Removes white space, and whatever else a key picks up on its way through mail, chat or source code. */
export function withoutWrapping(text: string): string {
  return text.replace(ESCAPES, "").replace(WRAPPING, "").replace(DASHES, "-");
}

/**
 * Finds the one private key in text as people paste or save it, and lays it out as well-formed PEM. A PuTTY key keeps
 * its own format.
 * Throws a `KeyTextError` that says what the text is instead, or `keyUnsupported` for a cipher that the engine lacks.
 */
export function cleanKeyText(text: string): string {
  if (text.length > KEY_SIZE_LIMIT) throw new KeyTextError("tooLarge");
  const putty = readPuttyFile(text);
  if (putty) return putty.text;
  const packed = withoutWrapping(text);
  const blocks = packed.split("-BEGIN").slice(1);
  const [key, another] = new Set(blocks.flatMap((block) => toPem(block) ?? []));
  if (another) throw new KeyTextError("severalKeys");
  if (!key) throw new KeyTextError(LOOKALIKES.find(([pattern]) => pattern.test(packed))?.[1] ?? "notAKey");
  return key;
}

/** Reads the private key in a picked file, and deletes any copy that the picker made. */
export async function readKeyFile(file: PickedFile): Promise<string> {
  const bytes = await readPickedFile(file, KEY_SIZE_LIMIT);
  if (!bytes) throw new KeyTextError("tooLarge");
  return cleanKeyText(new TextDecoder().decode(bytes));
}

/** Turns the packed text after a BEGIN into PEM. Another block, such as a certificate, gives undefined. */
function toPem(block: string): string | undefined {
  const [opening, kind = ""] = OPENING.exec(block) ?? [];
  if (!opening) return undefined;
  if (kind.startsWith("SSH2")) throw new KeyTextError("sshCom");
  if (kind === "DSA") throw new KeyTextError("dsa");

  const end = block.indexOf(`-END${kind}PRIVATEKEY`);
  if (end < 0) throw new KeyTextError("cutOff");
  const content = block.slice(opening.length, end);
  const [encryption = "", cipher] = PEM_ENCRYPTION.exec(content) ?? [];
  if (encryption && !cipher) throw new AppError("keyUnsupported");
  const body = content.slice(encryption.length).replaceAll("-", "");
  if (!BASE64.test(body)) throw new KeyTextError(/\.\.\.|…/.test(body) ? "cutOff" : "damaged");
  if (!body || body.length % 4 !== 0) throw new KeyTextError("cutOff");
  refuseUnusableType(atob(body.slice(0, 200)));
  return formatPem(kind, body, cipher && `Proc-Type: 4,ENCRYPTED\nDEK-Info: ${cipher}\n\n`);
}

/** Puts PEM's armour around a private key's Base64. */
export function formatPem(kind: string, body: string, headers = ""): string {
  const label = `${kind} PRIVATE KEY`.trim();
  return `-----BEGIN ${label}-----\n${headers}${body.replace(/.{1,64}/g, "$&\n")}-----END ${label}-----\n`;
}

/** A key names its type near its start. OpenSSH does so in the clear, even in an encrypted one. */
function refuseUnusableType(header: string): void {
  if (header.includes(PRIME_FIELD_OID)) throw new KeyTextError("explicitCurve");
  if (header.includes("ssh-dss")) throw new KeyTextError("dsa");
  if (/sk-(?:ssh|ecdsa)-/.test(header)) throw new KeyTextError("securityKey");
}
