import { writeFile } from "node:fs/promises";
import path from "node:path";
import { quote } from "shlex";
import { describe, vi } from "vitest";
import { createTestCore, reaches } from "../../fakes/core";
import { addServerHost, startEngine, startOpenSsh } from "../../harness";
import { forFile } from "../../harness/lifetimes";
import { test as base, expect } from "../support";

const engine = await forFile(startEngine());

const test = base.extend({
  useMosh: false,

  async tab({ useMosh }, provide) {
    const server = await startOpenSsh();
    await writeFile(path.join(server.home, ".bash_profile"), "PS1='$ '; echo started at $(stty size)");
    const core = createTestCore({ transport: engine.transport });
    const host = await addServerHost(core, server, { useMosh, resumeWithTmux: true });
    const session = core.sessions.open(host, { connect: "never" });
    const tmux = async (command) => (await session.connection.exec(`tmux -u ${command}`)).stdout;
    await provide({ core, session, tmux });

    const usedMosh = Boolean(session.shell?.mosh);
    await tmux("kill-server").catch(() => {});
    core.sessions.closeAll();
    await vi.waitUntil(() => core.store.moshServers.all().length === 0, 30_000);
    await server.stop();
    expect(usedMosh).toBe(useMosh);
  },

  terminal: ({ tab }, provide) => provide(tab.session.terminal),

  async user({ view, tab, terminal, screen }, provide) {
    tab.session.connect();
    await screen.shows(/^\$$/m);
    await provide({
      async run(command, shown) {
        terminal.type(`${command}\r`);
        await screen.shows(shown);
      },
      dragToOlder: (x = 100) => view.touch.drag({ x, y: 100 }, { x, y: 600 }),
    });
  },
});

describe.each(["SSH", "Mosh"])("tmux over %s", (source) => {
  test.override({ useMosh: source === "Mosh" });

  test("starts at the page's size, and its history is scrolled, searched and copied", async ({
    view,
    tab,
    terminal,
    screen,
    user,
  }) => {
    await screen.shows(new RegExp(`started at \\d+ ${terminal.size.cols}`));
    const settings = () => tab.tmux("show -g ';' show -gw ';' show -s ';' showenv -g ';' list-keys ';' list-buffers");
    const before = await settings();
    const long = `grüße-${"x".repeat(70)}`;
    await user.run(`printf 'grü%s\\n' ${long.slice(3)}; seq 1500`, /1500\n\$\n/);

    await user.dragToOlder();
    await screen.shows(/^1440$/m);
    expect(await tab.tmux("list-panes -a -F '#{pane_in_mode}'")).toBe("0\n");
    terminal.search(long);
    await expect.poll(() => terminal.state.getState().matches).toEqual({ index: 0, count: 1 });
    view.post({ type: "selection", action: "copy" });
    await expect.poll(() => screen.eventsOf("copy")).toEqual([{ type: "copy", text: long }]);
    terminal.search("");

    await user.run("echo back", /1500\n\$ echo back\nback\n/);
    expect(await settings()).toBe(before);
    expect(before).not.toMatch(/^WHELK_TAB/m);
  });

  test("a drag moves a full-screen program, and shows the history of the pane under the finger", async ({
    tab,
    screen,
    user,
  }) => {
    await user.run("seq 1000 1300", "1300\n$");
    await tab.tmux(`split-window -h 'vim --clean -c "set mouse= so=99" -c "call setline(1, range(2000, 2300))" +'`);
    await screen.shows("│2300");
    await user.dragToOlder(50);
    await screen.shows(/^1240$/m);
    tab.session.terminal.history.reset();
    await screen.shows("│2300");
    await user.dragToOlder(300);
    await screen.shows("│2255");
  });

  test("passes on the title and the bell", async ({ terminal, user }) => {
    terminal.setVisible(false);
    await user.run("printf '\\033]2;deploy ü\\a\\a'", "deploy");
    await expect.poll(terminal.signals.title.getState).toBe("deploy ü");
    await expect.poll(terminal.signals.wantsAttention.getState).toBe(true);
  });

  test("a change beside an emoji sequence lands in its own column", async ({ terminal, screen, user }) => {
    await user.run("clear; printf '⚠\\357\\270\\217 [abc]'; read -s; printf '\\b\\b\\bX\\n'", /^⚠\ufe0f +\[abc\]/);
    terminal.type("\r");
    await screen.shows("[aXc]");
  });

  test("switches to a window of the user's session, leaves that as it was, and returns to it", async ({
    tab: { session, tmux },
    screen,
    user,
  }) => {
    const name = `it's "my" wörk; $(id)`;
    await tmux(`new -d -s ${quote(name)} -n logs 'seq 500; cat' ';' neww -n 'a b' cat ';' setenv DISPLAY :7`);
    const settings = () => tmux("show -t '$1' ';' showenv -t '$1'");
    const before = await settings();
    const [theirs, own] = await session.tmux.list();
    expect(own).toMatchObject({ isShown: true, clientCount: 1 });
    expect(theirs).toMatchObject({
      name,
      isShown: false,
      windows: [{ label: "logs" }, { label: "a b", isActive: true }],
    });

    await session.tmux.switchTo(theirs, theirs.windows[0]);
    await screen.shows("499\n500");
    const { shell } = session;
    session.connect();
    await expect.poll(() => session.shell && session.shell !== shell).toBe(true);
    await expect.poll(() => tmux("list-clients -F '#{session_id}'")).toBe("$1\n");
    await user.run("again", "again\nagain");
    await user.dragToOlder();
    await screen.shows(/^440$/m);
    expect([await settings(), session.shell.tmux]).toEqual([before, "reattached"]);
  });
});

test("a copy in tmux asks for the clipboard", async ({ tab, terminal, user: _ }) => {
  await tab.tmux("set-buffer -w 'grüß dich'");
  await expect.poll(terminal.signals.copyRequest.getState).toEqual({ text: "grüß dich", wasInView: true });
});

test("a tab of a host without tmux attaches to a session by name, and is a plain shell once that is gone", async ({
  tab: { core, session, tmux },
  user: _,
}) => {
  await tmux("new -d -s work");
  core.store.hosts.update(session.host.id, { resumeWithTmux: false });
  const [attached, plain] = ["work", "gone"].map((tmuxSession) => core.sessions.open(session.host, { tmuxSession }));
  await Promise.all([reaches(attached, "open"), reaches(plain, "open")]);
  const shownIn = async (tab) => (await tab.tmux.list()).map(({ isShown }) => isShown);
  await expect.poll(() => shownIn(attached)).toEqual([false, true]);
  expect([await shownIn(session), attached.isInTmux, plain.isInTmux]).toEqual([[true, false], true, false]);
});
