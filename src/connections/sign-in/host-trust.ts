import { AppError } from "~/errors/app-error";
import { type Certificate, CertificateError, parseCertificate, validityOf } from "~/keychain/certificate";
import { findRules, hasRuleFor } from "~/keychain/host-key-rules";
import { type Destination, findKnownKeys, isSameKey, replaceKeys, trustKey } from "~/keychain/known-hosts";
import type { HostKey } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import { matchesWildcard } from "~/utils/wildcard";
import type { Ask, HostCertificateProblem } from "../prompts";

const KEY_TYPES = ["ssh-ed25519", "ecdsa-sha2-nistp256", "ecdsa-sha2-nistp384", "ecdsa-sha2-nistp521", "ssh-rsa"];

/** Gives the types of key to ask a server for, so that one with several keys shows one that is trusted. */
export function preferredHostKeyTypes(store: Store, destination: Destination): string[] {
  const { host } = destination;
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  const plainKeys = (trusted.length > 0 ? trusted : elsewhere).filter(({ isAuthority }) => !isAuthority);
  const imported = trusted.length > 0 ? [] : findRules(store, "key", host);
  const types = [...new Set([...plainKeys, ...imported].map(({ algo }) => algo))];
  if (findRules(store, "authority", host).length === 0) return types;
  const certified = (type: string): string => `${type}-cert-v01@openssh.com`;
  return [...types.flatMap((type) => [certified(type), type]), ...KEY_TYPES.map(certified)];
}

/** Resolves once `offered` is trusted for the destination. */
export async function trustHostKey(
  context: { store: Store; newId: () => string },
  destination: Destination,
  offered: HostKey,
  ask: Ask,
): Promise<void> {
  const { store, newId } = context;
  const { host } = destination;
  const certificate = certificateOf(offered);
  if ([offered, certificate?.authority].some((key) => key && hasRuleFor(store, "revoked", host, key.fingerprint))) {
    throw new AppError("hostKeyRevoked");
  }
  const certificateProblem = certificate && findProblem(store, host, certificate);
  const authority = certificate && !certificateProblem ? { ...certificate.authority, isAuthority: true } : undefined;

  const { trusted, elsewhere } = findKnownKeys(store, destination);
  const isShown = (known: KnownHost): boolean => [offered, authority].some((key) => key && isSameKey(known, key));
  const isImported = (fingerprint: string): boolean => hasRuleFor(store, "key", host, fingerprint);
  const wasImportedFirst = (): boolean => isFirstImported(store, host, offered, [...trusted, ...elsewhere]);
  // A new route that shows a key which is trusted for the same name and port leads to the same server.
  const isVouchedFor = (): boolean => !!authority || elsewhere.some(isShown) || wasImportedFirst();
  // An imported file may add to a route's keys only if it lists those too, and never with the key of another route.
  const isListedBeside = (): boolean =>
    wasImportedFirst() &&
    trusted.every(({ fingerprintSha256 }) => isImported(fingerprintSha256)) &&
    !elsewhere.some(isShown);
  if (trusted.length === 0 ? isVouchedFor() : trusted.some(isShown) || isListedBeside()) {
    return void ifStorable(() => trustKey(store, destination, authority ?? offered, newId));
  }

  const isFirstRoute = trusted.length + elsewhere.length === 0;
  const expected = isFirstRoute ? findRules(store, "key", host, "samePort") : trusted;
  const known = expected.find(({ algo }) => algo === offered.algo) ?? expected[0];
  await ask("hostKey", { host, offered, known, knownElsewhere: elsewhere.length > 0, certificateProblem });
  // Another connection may have trusted a key meanwhile, and that one must not be replaced without the warning.
  if (findKnownKeys(store, destination).trusted[0]?.id !== trusted[0]?.id) {
    return trustHostKey(context, destination, offered, ask);
  }
  replaceKeys(store, destination, offered, newId);
}

/** Tells whether `key` was imported before any other was trusted for the host. A later file could otherwise add a rival. */
function isFirstImported(store: Store, host: Host, key: HostKey, known: readonly KnownHost[]): boolean {
  if (!hasRuleFor(store, "key", host, key.fingerprint)) return false;
  const rule = findRules(store, "key", host).find(({ fingerprintSha256 }) => fingerprintSha256 === key.fingerprint)!;
  const others = [...known, ...findRules(store, "key", host, "samePort")];
  return others.every(({ addedAt }) => Date.parse(addedAt) >= Date.parse(rule.addedAt));
}

/** A certificate that cannot be read, such as one from an authority of an unknown type, counts as none. */
function certificateOf({ certificate }: HostKey): Certificate | undefined {
  try {
    return certificate ? parseCertificate(certificate) : undefined;
  } catch (error) {
    if (error instanceof CertificateError) return undefined;
    throw error;
  }
}

function findProblem(store: Store, host: Host, certificate: Certificate): HostCertificateProblem | undefined {
  const { kind, authority, principals, hasCriticalOptions, signatureAlgorithm } = certificate;
  if (!hasRuleFor(store, "authority", host, authority.fingerprint)) return "otherAuthority";
  if (kind !== "host" || hasCriticalOptions) return "unusable";
  if (signatureAlgorithm === "ssh-rsa" && !host.legacyAlgorithms) return "sha1";
  // With no principals, the certificate of one host would let it pose as every other, so an empty list names none.
  const name = (host.hostKeyAlias ?? host.host).toLowerCase();
  if (!principals.some((principal) => matchesWildcard(principal.toLowerCase(), name))) return "otherName";
  const validity = validityOf(certificate);
  return validity === "valid" ? undefined : validity;
}
