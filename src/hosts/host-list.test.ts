import { expect, test } from "vitest";
import { findHosts, sortHosts, withGroupHeadings } from "./host-list";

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
