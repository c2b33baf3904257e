import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { refuseWrites } from "../../test/fakes/full-disk";
import { createTunnelWorld, pass } from "../../test/fakes/tunnel-world";
import { hostFormSchema, hostFormValues } from "./host-form";
import { parseTunnelDestination, tunnelFormSchema, tunnelFormValues } from "./tunnel-form";

const typed = (fields = {}) => ({ ...tunnelFormValues(randomUUID()), bindPort: "9000", destPort: "80", ...fields });

test.each([
  [{ bindPort: "1023" }, ["bindPort"]],
  [{ bindPort: "1023", type: "remote" }, ["bindPort"]],
  [{ bindPort: "80", type: "dynamic" }, ["bindPort"]],
  [{ name: "n".repeat(61) }, ["name"]],
  [{ bindPort: "65536" }, ["bindPort"]],
  [{ bindPort: "", destHost: "", destPort: "" }, ["bindPort", "host", "port"]],
  [{ destHost: "two words", destPort: "0" }, ["host", "port"]],
  [{ bindPort: " １０２４ ", destHost: "::1", destPort: "22" }, []],
  [{ destHost: "db:5432", destPort: "" }, []],
  [{ type: "dynamic", destHost: "two words", destPort: "" }, []],
])("%j has the errors %j", (fields, messages) => {
  const issues = tunnelFormSchema.safeParse(typed(fields)).error?.issues ?? [];
  expect(issues.map(({ message }) => message)).toEqual(messages);
});

test("a name is trimmed, and a blank one is not stored", () => {
  expect(tunnelFormSchema.parse(typed({ name: " Grafana " })).name).toBe("Grafana");
  expect(tunnelFormSchema.parse(typed({ name: "  " }))).not.toHaveProperty("name");
});

test.each([
  [" DB.internal ", "db.internal", undefined],
  ["db:5432", "db", "5432"],
  ["[::1]:80", "::1", "80"],
  ["fe80::1", "fe80::1", undefined],
  ["http://grafana:3000/d/home", "grafana", "3000"],
  ["jdbc:postgresql://app:secret@10.0.0.5:5432/shop", "10.0.0.5", "5432"],
])("reads the destination %j", (text, destHost, destPort) => {
  expect(parseTunnelDestination(text)).toEqual({ destHost, destPort });
});

describe("in a host's draft", () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  test("the list replaces the host's tunnels, and those that did not change keep running", async () => {
    const { store, hostBook, web, db, start } = await createTunnelWorld();
    db.addTunnel({ bindPort: 7000 });
    await start(...[8080, 8081, 8082].map((bindPort) => web.addTunnel({ bindPort })));

    const values = hostFormValues(web.host.id, web.host, store.tunnels.all());
    const [kept, edited] = values.tunnels;
    await hostBook.save(hostFormSchema.parse({ ...values, tunnels: [kept, { ...edited, destPort: "81" }, typed()] }));
    await pass();
    expect(store.tunnels.all().map(({ bindPort }) => bindPort)).toEqual([7000, 8080, 8081, 9000]);
    expect(web.listening()).toEqual([8080]);
  });

  test("a new host is not saved when its tunnels cannot be", async () => {
    const { store, hostBook, services, web } = await createTunnelWorld();
    refuseWrites(services.keyValue, "tunnels");
    const draft = hostFormSchema.parse({ ...hostFormValues(randomUUID(), web.host, []), tunnels: [typed()] });
    await expect(hostBook.save(draft)).rejects.toThrow("localDiskFull");
    expect([store.hosts.get(draft.id), store.tunnels.all()]).toEqual([undefined, []]);
  });
});
