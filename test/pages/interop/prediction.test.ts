import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, vi } from "vitest";
import { findProgram } from "../../../scripts/lib/programs";
import { createTestCore } from "../../fakes/core";
import { addServerHost, startEngine, startOpenSsh } from "../../harness";
import { forFile } from "../../harness/lifetimes";
import { startPrivateMachine } from "../../harness/private-machine";
import { test as base, expect } from "../support";
import { watchGuesses } from "../support/guesses";

const engine = await forFile(startEngine());

const ZSH_SUGGESTIONS = "/usr/share/zsh-autosuggestions/zsh-autosuggestions.zsh";
if (!existsSync(ZSH_SUGGESTIONS)) throw new Error("zsh-autosuggestions is needed and was not found.");
for (const program of ["zsh", "fish", "vim", "tmux", "mosh-server"]) findProgram(program, program);

async function startWithZshrc() {
  const server = await startOpenSsh();
  const zshrc = `PS1='zsh%% '; RPS1=right; source ${ZSH_SUGGESTIONS}; print -s 'echo one suggestion'`;
  await writeFile(path.join(server.home, ".zshrc"), zshrc);
  return server;
}

const test = base.extend({
  useMosh: false,
  startServer: ({}, provide) => provide(startWithZshrc),

  async server({ startServer }, provide) {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },

  async terminal({ useMosh, server }, provide) {
    const core = createTestCore({ transport: engine.transport });
    const session = core.sessions.open(await addServerHost(core, server, { useMosh }));
    await provide(session.terminal);

    const usedMosh = Boolean(session.shell?.mosh);
    await session.connection.exec("tmux kill-server");
    core.sessions.closeAll();
    await vi.waitUntil(() => core.store.moshServers.all().length === 0, 30_000);
    expect(usedMosh).toBe(useMosh);
  },

  /** Somebody at bash's first prompt. */
  async user({ view, terminal, screen }, provide) {
    await screen.shows(/[$#]$/);
    const guesses = await watchGuesses(view);
    let printed = 0;
    terminal.printed.subscribe(() => printed++);

    // The page runs its timers in order, so after this one it has judged all the output that it has drawn.
    const pause = () => view.evaluate(() => new Promise((resolve) => setTimeout(resolve, 40)));
    async function settle() {
      for (let seen; seen !== printed; await pause()) seen = screen.hasDrawnAll() ? printed : undefined;
    }
    await settle();

    /** Sends one character or named key, and says whether it was guessed before the server answered it. */
    async function press(key) {
      const before = printed;
      if (key === "left" || key === "right") terminal.press(key);
      else terminal.type(key);
      await expect.poll(() => printed).toBeGreaterThan(before);
      await settle();
      return (await guesses.take()).length > 0;
    }

    await provide({
      guesses,
      async run(command, shown) {
        terminal.runText(command);
        await screen.shows(shown);
        await settle();
      },
      /** Types keys that the server answers, each after the last one's answer. Resolves with the share guessed. */
      async type(...keys) {
        let guessed = 0;
        for (const key of keys) guessed += Number(await press(key));
        return guessed / keys.length;
      },
      /** Types `text` in one go, and resolves with the guesses drawn for it. */
      async typeBlind(text) {
        await guesses.take();
        terminal.type(text);
        await screen.catchUp();
        return guesses.take();
      },
      /** Checks that no guess is left, and that the same output gives the same screen in a page that never guessed. */
      async expectSettled() {
        await guesses.pass(250);
        await expect.poll(guesses.cells).toEqual([]);
        const withoutClock = async () => (await screen.text()).replace(/^\[0\].*/m, "");
        const predicted = await withoutClock();
        await screen.setLook({ predictEcho: false });
        await screen.reload();
        await expect.poll(withoutClock).toBe(predicted);
      },
    });
  },
});

/** Passes the right margin, where a wide character has to wrap, then corrects the end of the line and its middle. */
const LONG_LINE = [
  ..."echo one two three four five 一二三四五六七八九十 Grüß enx",
  ...["\x7f", "d", "left", "left", "left", "left", "right", ..."the "],
];
const LONG_LINE_END = /九\s*十 Grüß the end/;

describe.for(["SSH", "Mosh"])("over %s", (source) => {
  test.override({ useMosh: source === "Mosh" });

  test.for([
    ["bash", "PS1='bash$ '", /^bash\$$/m],
    ["bash, one column along", "PS1='bash:$ '", /^bash:\$$/m],
    ["bash on the bottom row", "seq 99; PS1='bash$ '", /^bash\$$/m],
    ["zsh with suggestions", "zsh -d", /^zsh% +right$/m],
    [
      "fish",
      `mkdir -p .local/share/fish/generated_completions; fish -C 'function fish_prompt; printf "fish ~> "; end'`,
      /^fish ~>$/m,
    ],
    ["bash in tmux", `tmux -f /dev/null new "PS1='tmux$ ' bash --norc"`, /^tmux\$$/m],
  ])(
    "a line edited in %s is guessed, and ends as it would have without guesses",
    async ([, command, prompt], { user, screen }) => {
      await user.run(command, prompt);
      expect(await user.type(...LONG_LINE)).toBeGreaterThan(0.7);
      await screen.shows(LONG_LINE_END);
      await user.expectSettled();
    },
  );

  test("a line is guessed in one of two tmux panes, and past the pane's edge", async ({ user, screen }) => {
    const shell = `"PS1='$ ' bash --norc"`;
    await user.run(`tmux -f /dev/null new ${shell} \\; split-window -dh ${shell}`, /^\$ +│\$$/m);
    expect(await user.type(..."echo one two three four five six seven")).toBeGreaterThan(0.6);
    await screen.shows(/six seven +│/);
    await user.expectSettled();
  });

  test("in vim, text is guessed in insert mode and commands are not in normal mode", async ({ user, screen }) => {
    await user.run("vim --clean -n notes", "[New]");
    expect(await user.type("i")).toBe(0);
    expect(await user.type(..."a hello all, worlx", "\x7f", "d", "left", "right")).toBeGreaterThan(0.7);
    await user.type("\x1b");
    await expect.poll(screen.text).not.toContain("INSERT");
    expect(await user.type(..."0lllllwxhb")).toBe(0);
    await screen.shows(/^a hello ll, world$/m);
    await user.expectSettled();
  });

  describe("a secret never shows", () => {
    /** Types the end of `command` key by key, so that prediction is at work when Enter comes. */
    async function enter(user, terminal, command) {
      terminal.paste(command);
      expect(await user.type(..." # please")).toBeGreaterThan(0);
      await user.type("\r");
    }

    describe("with real sudo", () => {
      test.override({ startServer: ({}, provide) => provide(startPrivateMachine) });

      test("at its prompt", async ({ user, server, terminal, screen }) => {
        await enter(user, terminal, "sudo whoami");
        await screen.shows(/password for admin:$/);
        expect(await user.typeBlind(`${server.password}\r`)).toEqual([]);
        await screen.shows(/^root$/m);
        expect(await user.guesses.take()).toEqual([]);
      });
    });

    test.for(["read -s it", "read -s -p '$ ' it"])("in %s", async (command, { user, terminal, screen }) => {
      await enter(user, terminal, `stty -echo; echo; echo ready; ${command}; echo "\${#it} long"`);
      await screen.shows(/^ready$/m);
      expect(await user.typeBlind("hunter2\r")).toEqual([]);
      await screen.shows("7 long");
      expect(await user.guesses.take()).toEqual([]);
    });

    test("at a prompt that echoes stars", async ({ user, terminal, screen }) => {
      await enter(user, terminal, "stty -echo; printf 'PIN> '; while read -rn1; do printf '*'; done");
      await screen.shows(/^PIN>$/m);
      expect(await user.type(..."**hunter2")).toBe(0);
      await screen.shows("PIN> *********");
    });

    // Each first `read` leaves the echo on for five keys, as a slow start or a question for a name does.
    test.for([
      ["when it is typed ahead of its prompt", "read -n5; stty -echo; printf Password:; read"],
      ["at a prompt that appears in mid-line", "read -n5 -p '> '; read -s -p Password:"],
      ["when echo stops in mid-line after a copy of the shell's prompt", 'read -n5 -p "${PS1@P}"; read -s'],
    ])("%s", async ([, command], { user, terminal, screen }) => {
      await enter(user, terminal, `echo ready; ${command}; echo; echo "\${#REPLY} long"`);
      await screen.shows(/^ready$/m);
      expect(await user.type(..."a# b")).toBe(0);
      expect(await user.typeBlind("chunter2")).toEqual([]);
      terminal.type("\r");
      await screen.shows("7 long");
      expect(await user.guesses.take()).toEqual([]);
    });

    test("at a prompt that appears in mid-line in tmux", async ({ user, terminal, screen }) => {
      await user.run(`tmux -f /dev/null new "PS1='tmux$ ' bash --norc"`, /^tmux\$$/m);
      await enter(user, terminal, "read -n5 -p 'Name> '; read -s -p Password:");
      await screen.shows(/^Name>$/m);
      expect(await user.type(..."a# b")).toBe(0);
      expect(await user.typeBlind("chunter2")).toEqual([]);
      await screen.shows(/^Name> a# bc.*Password:/m);
      expect(await user.guesses.take()).toEqual([]);
    });

    test("once the prompt that follows a line editor in mid-line has come", async ({ user, terminal, screen }) => {
      await enter(user, terminal, "read -e -n5 -p '$ '; read -s -p ' Password: '");
      await screen.shows(/^\$$/m);
      expect(await user.type(..."admin")).toBeGreaterThan(0);
      await screen.shows(/^\$ admin\s+Password:$/m);
      expect(await user.typeBlind("hunter2")).toEqual([]);
    });
  });

  test("Paste and run runs every line in tmux", async ({ user, terminal }) => {
    await user.run(`tmux -f /dev/null new "PS1='tmux$ ' bash --norc"`, /^tmux\$$/m);
    const text = "echo $((1 + 1))\necho $((2 + 2))\n";
    expect(terminal.pasteMayRun(text)).toBe(true);
    await user.run(text, /^2\n4\ntmux\$$/m);
  });
});
