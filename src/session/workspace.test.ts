import { beforeEach, expect, test } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { mountedPanes } from "./workspace";

let sessions, workspace, open;

beforeEach(async () => {
  const core = createTestCore();
  const host = await core.addHost();
  ({ sessions, workspace } = core);
  open = () => {
    const session = sessions.open(host);
    workspace.show(session);
    return session;
  };
});

const shown = () => workspace.state.getState().panes.map((pane) => pane && `${pane.session.title} ${pane.view}`);

test("a split starts with another terminal, or else the files", () => {
  open();
  workspace.fill(1);
  expect(shown()).toEqual(["Web terminal", "Web files"]);

  open();
  open();
  sessions.close(sessions.all()[0]);
  workspace.fill(1);
  expect(shown()).toEqual(["Web (3) terminal", "Web (2) terminal"]);
});

test("a view that the other pane has takes the focus instead of showing twice", () => {
  const first = open();
  open();
  workspace.fill(1);
  workspace.show(first);
  expect([shown(), workspace.active.session]).toEqual([["Web (2) terminal", "Web terminal"], first]);
});

test("closing a tab shows the one used before it", () => {
  const [first, second, third] = [open(), open(), open()];
  workspace.show(first);
  workspace.show(third);
  sessions.close(third);
  expect(workspace.active.session).toBe(first);

  sessions.close(first);
  sessions.close(second);
  expect(workspace.active).toBeUndefined();
});

test("only a few terminals stay mounted, and switching between them moves none", () => {
  const all = Array.from({ length: 20 }, open);
  const keys = () => mountedPanes(workspace.state.getState(), false).map(({ key }) => key);
  const before = keys();
  workspace.show(all[17]);
  expect([before.length, keys()]).toEqual([4, before]);
});
