import { fromUint8Array, toUint8Array } from "js-base64";
import { NAME_LIMIT } from "~/store/fields";
import { withoutInvisibleMarks } from "~/utils/plain-text";
import type { NamedPublicKey } from "./credential";
import { parsePublicKey } from "./public-key";

/** An RSA key of 16,384 bits takes 2,800 characters. */
const MOST_CHARACTERS = 4000;

type Problem = "privateKey" | "several" | "textBefore" | "notAKey";

/** Reads one public key as people paste it, also after mail or a chat has wrapped its line. */
export function readPastedPublicKey(text: string): NamedPublicKey | { problem: Problem } {
  if (/PRIVATE KEY|PuTTY-User-Key/.test(text)) return { problem: "privateKey" };
  if (text.length > MOST_CHARACTERS) return { problem: "notAKey" };
  // Each word keeps the white space after it, which tells where the line ends.
  const words: string[] = withoutInvisibleMarks(text).match(/\S+\s*/g) ?? [];
  const starts = [...words.keys()].filter(
    (at) => /^(ssh|ecdsa|sk)-/.test(words[at]!) && words[at + 1]?.startsWith("AAAA"),
  );
  if (starts.length > 1) return { problem: "several" };
  // The text may be options such as `from=`, and without them the key would be allowed more than was meant.
  if (starts[0]) return { problem: "textBefore" };

  let base64 = "";
  for (let at = 1; at < words.length; at++) {
    base64 += words[at]!.trim();
    const key = parsePublicKey(`${words[0]} ${base64}`);
    if (!key) continue;
    const [line = ""] = words
      .slice(at)
      .join("")
      .split(/[\r\n]/, 1);
    const name = line.replace(/^\S+/, "").trim().slice(0, NAME_LIMIT);
    return { name, publicKey: `${key.algo} ${fromUint8Array(toUint8Array(base64))}`, fingerprint: key.fingerprint };
  }
  return { problem: "notAKey" };
}
