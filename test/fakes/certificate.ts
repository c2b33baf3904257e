import { randomBytes } from "node:crypto";
import { wireString, wireUint32 } from "~/keychain/wire-writer";

const TYPE = "ssh-ed25519-cert-v01@openssh.com";
const strings = (...values) => Buffer.concat(values.map((value) => wireString(value)));
const uint64 = (value) => Buffer.concat([wireUint32(0), wireUint32(value)]);

/** Makes a user certificate for an Ed25519 key. It can be read and shown, but its signature is noise. */
export function fakeCertificate({ publicKey }, { hoursLeft }) {
  const validBefore = Math.round(Date.now() / 1000 + hoursLeft * 3600);
  const blob = Buffer.concat([
    strings(TYPE, randomBytes(32), Buffer.from(publicKey.split(" ")[1], "base64").subarray(-32)),
    uint64(1),
    wireUint32(1),
    strings("ana@example.com", strings("deploy", "on-call")),
    uint64(0),
    uint64(validBefore),
    strings("", "", "", strings("ssh-ed25519", randomBytes(32)), strings("ssh-ed25519", randomBytes(64))),
  ]);
  return `${TYPE} ${blob.toString("base64")}\n`;
}
