import { showApproval } from "~/areas/sign-in/approval-sheet";
import { showSignInChallenge } from "~/areas/sign-in/challenge-sheet";
import { showHostKey } from "~/areas/sign-in/host-key-sheet";
import { showSignInKey } from "~/areas/sign-in/key-sheet";
import { showSignInPassphrase } from "~/areas/sign-in/passphrase-sheet";
import { showSignInPassword } from "~/areas/sign-in/password-sheet";
import { showSignature } from "~/areas/sign-in/signature-sheet";
import { addHost } from "../support/records";

const offered = { algo: "ssh-ed25519", fingerprint: "SHA256:new" };
const known = { algo: "ssh-rsa", fingerprintSha256: "SHA256:old", addedAt: "2026-01-01T00:00:00.000Z" };
const questions = [{ text: "Code:", echo: false }];

/** A first attempt, and one after a refusal. */
const attempts = (show, props) =>
  [undefined, { password: true }].map((refused) => (core) => [
    show,
    { host: addHost(core), refused, banner: refused ? "Staff only" : "", ...props },
  ]);

export const sheets = {
  "host-key": [{ offered }, { offered, known }].map((keys) => (core) => [
    showHostKey,
    { host: addHost(core), ...keys },
  ]),
  approval: (core) => [showApproval, { host: addHost(core), banner: "To sign in, visit https://login.example/a/1" }],
  signature: (core) => [
    showSignature,
    { host: addHost(core), credential: { name: "laptop" }, purpose: { kind: "signIn", name: "git" }, wasRefused: true },
  ],
  challenge: attempts(showSignInChallenge, { name: "", instruction: "", questions }),
  key: attempts(showSignInKey, { passwordAllowed: true }),
  passphrase: attempts(showSignInPassphrase, { keyName: "laptop", wrong: true }),
  password: attempts(showSignInPassword, { canSave: true }),
};
