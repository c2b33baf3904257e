import { expect, test } from "vitest";
import { findProblems, fullestDisk } from "./problems";

const disk = (share, fields = {}) => ({ path: "/", space: { share }, ...fields });

test.each([
  ["unknown figures", {}, []],
  ["a disk with room", { fileSystems: [disk(0.79)] }, []],
  ["a full read-only image", { fileSystems: [disk(1, { isReadOnly: true })] }, []],
  ["a disk with room but no inodes", { fileSystems: [disk(0.2, { inodes: { share: 1 } })] }, ["critical inodes"]],
  ["a hung mount", { fileSystems: [{ path: "/mnt", isHung: true, isReadOnly: true }] }, ["critical noAnswer"]],
  ["a stuck daemon", { stuckDaemons: ["Docker"] }, ["high noAnswer"]],
  [
    "containers that failed now, failed long ago, and were stopped",
    { containers: { list: [{ fault: "exited", exitedLongAgo: true }, { fault: "unhealthy" }, { exitCode: 137 }] } },
    ["critical container", "high container"],
  ],
  ["a burst of work", { cpu: 1, load: [0.4, 0, 0], cores: 4 }, []],
  ["lasting work", { cpu: 0.97, load: [4.2, 4, 3], cores: 4 }, ["high cpu"]],
  ["tasks that wait for a disk", { cpu: 0.1, load: [9, 8, 7], cores: 4 }, ["high load"]],
  ["a load with no count of cores", { load: [9, 8, 7] }, []],
  [
    "several faults",
    { fileSystems: [disk(0.85)], memory: { share: 0.95 }, failedUnits: [{ name: "web.service" }] },
    ["critical failedUnits", "critical memory", "high space"],
  ],
])("the problems of %s", (_, sample, expected) => {
  expect(findProblems({ stuckDaemons: [], ...sample }).map(({ level, kind }) => `${level} ${kind}`)).toEqual(expected);
});

test("the fullest disk is one that answers and can fill up", () => {
  const fileSystems = [{ isHung: true }, disk(1, { isReadOnly: true }), disk(0.4)];
  expect([fullestDisk({ fileSystems }), fullestDisk({})]).toEqual([0.4, undefined]);
});
