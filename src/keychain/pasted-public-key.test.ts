import { expect, test } from "vitest";
import { readPastedPublicKey } from "./pasted-public-key";

const blob = `AAAAC3NzaC1lZDI1NTE5AAAAI${"A+b/".repeat(10)}xyz`;
const publicKey = `ssh-ed25519 ${blob}`;

test.each([
  [`${publicKey} New phone`, "New phone"],
  [`\ufeff  ${publicKey}\tme@pc\r\n\r\nSent from my phone`, "me@pc"],
  [`ssh-ed25519\u00a0${blob}\nRegards`, ""],
  [`ssh-ed25519\n${blob.slice(0, 30)}\r\n${blob.slice(30)} wrapped`, "wrapped"],
])("%j is read", (text, name) => expect(readPastedPublicKey(text)).toMatchObject({ publicKey, name }));

test.each([
  ["", "notAKey"],
  [publicKey.slice(0, -4), "notAKey"],
  [`ssh-rsa ${blob}`, "notAKey"],
  [`${publicKey} a\n${publicKey} b`, "several"],
  [`from="10.0.0.1" ${publicKey}`, "textBefore"],
  ["-----BEGIN OPENSSH PRIVATE KEY-----", "privateKey"],
])("%j is refused as %s", (text, problem) => expect(readPastedPublicKey(text)).toEqual({ problem }));
