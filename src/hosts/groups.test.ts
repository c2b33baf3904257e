import { expect, test } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { groupNames, isProduction, renameGroup, updateGroup } from "./groups";

test("a group's mark holds for its hosts in any letter case, and outlasts a rename and a merge", async () => {
  const { store, addHost } = createTestCore();
  for (const groupName of ["Shop", "SHOP", "Lab", undefined]) await addHost({ groupName });
  const marks = () => store.hosts.all().map((host) => isProduction(store, host));

  updateGroup(store, "shop", { isProduction: true });
  expect(marks()).toEqual([true, true, false, false]);
  renameGroup(store, "Shop", "Store");
  expect(marks()).toEqual([true, true, false, false]);
  renameGroup(store, "Store", "Lab");
  expect(marks()).toEqual([true, true, false, false]);
  expect([groupNames(store.hosts.all()), store.groups.all()]).toEqual([["Lab"], []]);
});
