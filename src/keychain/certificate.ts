import { fromUint8Array, toUint8Array } from "js-base64";
import { CodedError } from "~/errors/coded-error";
import type { HostKey } from "~/ssh/transport";
import { KEY_SIZE_LIMIT, withoutWrapping } from "./key-text";
import { readPublicKey } from "./public-key";
import { WireReader } from "./wire-reader";

type CertificateProblem = "notACertificate" | "utf16" | "damaged" | "several" | "hostCertificate" | "otherKey";

export class CertificateError extends CodedError<CertificateProblem> {
  override readonly name = "CertificateError";
}

/** This is what an OpenSSH certificate says. Reading one does not check its signature. */
export interface Certificate {
  /** The line is `type base64`, with no comment. */
  line: string;
  kind: "user" | "host";
  key: HostKey;
  keyId: string;
  principals: string[];
  /** Both times are in milliseconds. `validBefore` is infinite if the certificate never expires. */
  validAfter: number;
  validBefore: number;
  hasCriticalOptions: boolean;
  authority: HostKey;
  signatureAlgorithm: string;
}

export type Validity = "valid" | "expired" | "notYetValid";

/** With the spaces gone, the first letters of a comment follow the Base64. The certificate's own lengths end it. */
const CERTIFICATE = /-cert-v01@openssh\.com([A-Za-z\d+/]*)/g;
const USER_KIND = 1;
/** A `Date` holds no later time. */
const LAST_TIME = 8.64e15;

/** Finds the one certificate in text as people paste or save it, or throws a `CertificateError`. */
export function parseCertificate(text: string): Certificate {
  const found = text.length > KEY_SIZE_LIMIT ? [] : [...withoutWrapping(text).matchAll(CERTIFICATE)];
  const [first, ...others] = found.map(([, base64 = ""]) => {
    try {
      // One letter that is left over holds no byte, and cannot be decoded.
      return decode(toUint8Array(base64.length % 4 === 1 ? base64.slice(0, -1) : base64));
    } catch (cause) {
      throw new CertificateError("damaged", { cause });
    }
  });
  if (!first) throw new CertificateError(text.includes("c\0e\0r\0t") ? "utf16" : "notACertificate");
  if (others.some(({ line }) => line !== first.line)) throw new CertificateError("several");
  return first;
}

/** Reads a certificate that lets a user sign in with the key that has this fingerprint. */
export function parseUserCertificate(text: string, fingerprint: string): Certificate {
  const certificate = parseCertificate(text);
  if (certificate.kind !== "user") throw new CertificateError("hostCertificate");
  if (certificate.key.fingerprint !== fingerprint) throw new CertificateError("otherKey");
  return certificate;
}

export function validityOf({ validAfter, validBefore }: Certificate, now = Date.now()): Validity {
  if (now < validAfter) return "notYetValid";
  return now < validBefore ? "valid" : "expired";
}

/** Tells whether a key has a certificate that has expired, or is not valid yet. */
export function needsRenewal({ certificate }: { certificate?: string }): boolean {
  return certificate !== undefined && validityOf(parseCertificate(certificate)) !== "valid";
}

/** The fields are those of OpenSSH's PROTOCOL.certkeys. */
function decode(data: Uint8Array): Certificate {
  const reader = new WireReader(data);
  const type = reader.text();
  reader.bytes(); // This is the nonce.
  const key = readPublicKey(reader, type.replace("-cert-v01@openssh.com", ""));
  reader.uint64(); // This is the serial number.
  const kind = reader.uint32() === USER_KIND ? "user" : "host";
  const keyId = reader.text();
  const principals: string[] = [];
  for (const list = new WireReader(reader.bytes()); !list.atEnd;) principals.push(list.text());
  const validAfter = Math.min(reader.uint64() * 1000, LAST_TIME);
  const expiry = reader.uint64() * 1000;
  const validBefore = expiry > LAST_TIME ? Infinity : expiry;
  const hasCriticalOptions = reader.bytes().length > 0;
  reader.bytes(); // These are the extensions.
  reader.bytes(); // This field is reserved.
  const authority = readPublicKey(new WireReader(reader.bytes()));
  const signatureAlgorithm = new WireReader(reader.bytes()).text();
  const line = `${type} ${fromUint8Array(data.subarray(0, reader.offset))}`;
  return {
    line,
    kind,
    key,
    keyId,
    principals,
    validAfter,
    validBefore,
    hasCriticalOptions,
    authority,
    signatureAlgorithm,
  };
}
