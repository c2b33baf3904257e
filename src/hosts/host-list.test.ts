import { expect, test } from "vitest";
import { findHosts, sortHosts, withGroupHeadings, withPinnedAndRecent } from "./host-list";

const hosts = sortHosts(
  [
    { label: "web-10", groupName: "Production" },
    { label: "Web-2", groupName: "Production" },
    { label: "pi", host: "pi.home" },
    { label: "ci", groupName: "Build" },
  ].map((fields) => ({ id: fields.label, host: "example.com", port: 22, username: "root", ...fields })),
);
const names = (query) =>
  withGroupHeadings(findHosts(hosts, query)).map((item) =>
    item.kind === "group" ? `# ${item.name}` : item.host.label,
  );

test.each([
  ["", ["pi", "# Build", "ci", "# Production", "Web-2", "web-10"]],
  [" PROD 10 ", ["# Production", "web-10"]],
  ["root@pi.", ["pi"]],
  ["nothing", []],
])("the list for %j", (query, expected) => expect(names(query)).toEqual(expected));

const arranged = (all, folded = []) =>
  withPinnedAndRecent(sortHosts(all), new Set(folded)).map((item) => item.host?.label ?? `# ${item.name}`);

test("a pinned host comes first and stays in its group, which can be folded", () => {
  const pinned = hosts.map((host) => ({ ...host, isPinned: host.label === "Web-2" }));
  const start = ["# pinned", "Web-2", "# ungrouped", "pi", "# Build"];
  expect(arranged(pinned, ["build"])).toEqual([...start, "# Production", "Web-2", "web-10"]);
  expect(arranged(pinned, ["production"])).toEqual([...start, "ci", "# Production"]);
});

test("a long list has the three latest hosts that are not pinned on top, and a short one keeps its order", () => {
  const many = Array.from({ length: 9 }, (_, at) => ({
    id: String(at),
    label: `h${at}`,
    isPinned: at === 8,
    lastOpenedAt: `2027-01-0${at + 1}T00:00:00Z`,
  }));
  expect(arranged(many).join(" ")).toBe("# pinned h8 # recent h7 h6 h5 # ungrouped h0 h1 h2 h3 h4");
  expect(arranged(many.slice(0, 3))).toEqual(["# all", "h0", "h1", "h2"]);
  expect(withPinnedAndRecent(many, new Set()).find(({ name }) => name === "ungrouped").hosts).toEqual(many);
});
