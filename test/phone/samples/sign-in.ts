import { showHostKey } from "~/sheets/host-key";
import { showSignInChallenge } from "~/sheets/sign-in-challenge";
import { showSignInKey } from "~/sheets/sign-in-key";
import { showSignInPassphrase } from "~/sheets/sign-in-passphrase";
import { showSignInPassword } from "~/sheets/sign-in-password";
import { addHost } from "../support/records";

const offered = { algo: "ssh-ed25519", fingerprint: "SHA256:new" };
const known = { algo: "ssh-rsa", fingerprintSha256: "SHA256:old", addedAt: "2026-01-01T00:00:00.000Z" };
const questions = [{ text: "Code:", echo: false }];

/** A first attempt, and one after a refusal. */
const attempts = (show, props) =>
  [false, true].map((refused) => (core) => [
    show,
    { host: addHost(core), refused, banner: refused ? "Staff only" : "", ...props },
  ]);

export const sheets = {
  "host-key": [{ offered }, { offered, known }].map((keys) => (core) => [
    showHostKey,
    { host: addHost(core), ...keys },
  ]),
  "sign-in-challenge": attempts(showSignInChallenge, { name: "", instruction: "", questions }),
  "sign-in-key": attempts(showSignInKey, { passwordAllowed: true }),
  "sign-in-passphrase": attempts(showSignInPassphrase, { keyName: "laptop", wrong: true }),
  "sign-in-password": attempts(showSignInPassword, { canSave: true }),
};
