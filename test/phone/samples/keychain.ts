import { showInstallKey } from "~/areas/keychain/install-key-sheet";
import { showKeyOnHosts } from "~/areas/keychain/key-on-hosts-sheet";
import { addHost, addSession } from "../support/records";

const KEY = { type: "privateKey", keyAlgo: "ed25519", publicKey: "ssh-ed25519 AAAA", fingerprint: "SHA256:key" };
const kinds = [
  { ...KEY, hasPassphrase: true },
  { type: "password", hasPassphrase: false },
];

/** A record that a host uses. It has no secret, so its page also says that it is unavailable. */
function addCredential(core, fields) {
  const id = core.services.cipher.randomId();
  const { createdAt } = addHost(core, { credentialId: id });
  core.store.credentials.put({ id, name: "laptop", secretRef: `secret.${id}`, createdAt, ...fields });
  return core.store.credentials.get(id);
}

const eachKind = kinds.map((fields) => (core) => ({ id: addCredential(core, fields).id }));

export const routes = {
  "/keychain": [() => {}, (core) => kinds.forEach((fields) => addCredential(core, fields))],
  "/keychain/[id]": eachKind,
  "/keychain/replace/[id]": eachKind,
  "/settings/authority": () => {},
  "/settings/known-hosts": [() => {}, async (core) => void (await addSession(core))],
};

export const sheets = {
  "key-on-hosts": (core) => [
    showKeyOnHosts,
    { change: "remove", publicKey: addCredential(core, kinds[0]), hosts: [addHost(core, { isProduction: true })] },
  ],
  "install-key": async (core) => [
    showInstallKey,
    { session: await addSession(core), credential: addCredential(core, kinds[0]) },
  ],
};
