import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { hostFormValues } from "~/hosts/host-form";
import { createImporter } from "../../test/fakes/exchange";
import sample from "../../test/formats/export-1.json";

const choices = ({ resumeWithTmux, useMosh }) => [resumeWithTmux, useMosh];

function importerWithDefaults() {
  const importer = createImporter();
  importer.store.settings.set("resumeWithTmux", true);
  importer.store.settings.set("useMosh", true);
  return importer;
}

test("hosts from an ssh config get the defaults, but for Mosh behind a jump host", async () => {
  const { take, host } = importerWithDefaults();
  await take("Host gate\nHost inner\n  ProxyJump gate\n");
  expect(choices(host("gate"))).toEqual([true, true]);
  expect(choices(host("inner"))).toEqual([true, false]);
});

test("a host from an export keeps the choices that the file states, and gets no clipboard from it", async () => {
  const { take, store } = importerWithDefaults();
  const hosts = [{ ...sample.hosts[0], resumeWithTmux: false, programsCopy: "always" }];
  await take(JSON.stringify({ ...sample, hosts, tunnels: [] }));
  const [host] = store.hosts.all();
  expect([...choices(host), host.programsCopy]).toEqual([false, true, undefined]);
});

test("the form gives the defaults only to a new host", () => {
  const settings = importerWithDefaults().store.settings.get();
  const saved = { ...sample.hosts[0], resumeWithTmux: false, useMosh: false };
  expect(choices(hostFormValues(randomUUID(), undefined, [], settings))).toEqual([true, true]);
  expect(choices(hostFormValues(saved.id, saved, [], settings))).toEqual([false, false]);
});
