import { createHash, randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { createImporter, folderOf, looseFiles } from "../../../test/fakes/exchange";

const blob = Buffer.concat([Buffer.from("\0\0\0\x0bssh-ed25519\0\0\0\x20"), randomBytes(32)]);
const KEY = `ssh-ed25519 ${blob.toString("base64")}`;
const fingerprintSha256 = `SHA256:${createHash("sha256").update(blob).digest("base64").replace("=", "")}`;
const HASHED = `|1|${randomBytes(20).toString("base64")}|${randomBytes(20).toString("base64")}`;

test("each line becomes one rule, once, and a damaged one is named", async () => {
  const { store, take } = createImporter();
  const good = [
    `web,[db]:2 ${KEY} a comment`,
    `${HASHED}\t${KEY}`,
    `@cert-authority *.test ${KEY}`,
    ` @revoked * ${KEY}`,
  ];
  const text = ["# mine", "", ...good, good[0], `cut ${KEY.slice(0, 40)}`, `@other web ${KEY}`, `|1|x ${KEY}`].join(
    "\r\n",
  );
  const { notes } = await take(text);
  expect(store.hostKeyRules.all()).toMatchObject([
    { kind: "key", hosts: "web,[db]:2", algo: "ssh-ed25519", fingerprintSha256 },
    { kind: "key", hosts: HASHED },
    { kind: "authority", hosts: "*.test" },
    { kind: "revoked", hosts: "*" },
  ]);
  expect(notes).toMatchObject([8, 9, 10].map((number) => ({ reason: "badKnownHost", line: { number } })));
  expect((await take(text)).hostKeyRules).toEqual([]);
});

test.each([folderOf, looseFiles])("keys that were removed, or are users', are not trusted (%#)", async (pick) => {
  const { hostKeyRules, notes } = await createImporter().plan(
    pick({
      config: "Host *\n UserKnownHostsFile ~/.ssh/known_hosts ~/.ssh/work_hosts",
      known_hosts: `web ${KEY}`,
      work_hosts: `db ${KEY}`,
      "known_hosts.old": `old ${KEY}`,
      authorized_keys: `restrict ${KEY}`,
      allowed_signers: `* ${KEY}`,
    }),
  );
  expect(hostKeyRules.map(({ hosts }) => hosts)).toEqual(["web", "db"]);
  expect(notes).toEqual([{ reason: "unusedFile", text: "known_hosts.old" }]);
});
