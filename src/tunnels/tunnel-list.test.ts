import { expect, test } from "vitest";
import { browserUrl, formatRoute } from "./route";
import { findTunnels, listTunnels, withHostHeadings } from "./tunnel-list";

const hosts = ["web", "idle", "db"].map((label) => ({ id: label, label }));
const tunnels = [
  { hostId: "web", name: "Grafana", type: "local", bindPort: 8443, destHost: "::1", destPort: 443 },
  { hostId: "db", type: "remote", bindPort: 3000, destHost: "orders.cluster-7.eu-west.example.test", destPort: 3000 },
  { hostId: "web", type: "dynamic", bindPort: 1080 },
  { hostId: "gone", type: "local", bindPort: 8080, destHost: "localhost", destPort: 80 },
];

test.each([
  ["", ["db", "3000 → orders.cluster….test:3000", "web", "8443 → [::1]:443", "1080 → SOCKS5"]],
  ["web socks", ["web", "1080 → SOCKS5"]],
  ["eu-west", ["db", "3000 → orders.cluster….test:3000"]],
  ["graf", ["web", "8443 → [::1]:443"]],
  ["idle", []],
])("lists what matches %j under its host", (query, lines) => {
  const items = withHostHeadings(findTunnels(listTunnels(hosts, tunnels), query));
  expect(items.map(({ host, tunnel }) => (tunnel ? formatRoute(tunnel) : host.label))).toEqual(lines);
});

test("only a local tunnel opens in the browser", () => {
  expect(tunnels.map(browserUrl)).toEqual(["https://127.0.0.1:8443/", undefined, undefined, "http://127.0.0.1:8080/"]);
});
