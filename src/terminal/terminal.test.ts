import { describe, expect, it } from "vitest";
import { FakeTerminalPage } from "../../test/fakes/terminal-page";
import { FakeShell } from "../../test/fakes/transport-shell";
import { LOG_LIMIT } from "./output-log";
import { Terminal } from "./terminal";

const MB = 1_000_000;
const settle = () => new Promise((resolve) => setTimeout(resolve));

function start({ visible = true } = {}) {
  const terminal = new Terminal();
  const shell = new FakeShell(terminal.size);
  const page = new FakeTerminalPage(terminal);
  terminal.setVisible(visible);
  return { terminal, shell, page, running: terminal.run(shell) };
}

function flood(shell: FakeShell) {
  shell.print(`${"y".repeat(20 * MB)}the end`);
}

describe("output", () => {
  it("goes no faster than a visible page draws it, and all of it arrives", async () => {
    const { shell, page } = start();
    flood(shell);
    await settle();
    expect(shell.unread).toBeGreaterThan(18 * MB);
    await page.drawAll();
    expect(page.output).toHaveLength(20 * MB + 7);
  });

  it.each([
    ["removed", ({ page }) => page.detach()],
    ["hidden", ({ terminal }) => terminal.setVisible(false)],
  ])("completes 20 MB with the page %s, and keeps only the newest", async (_, leave) => {
    const { terminal, shell, page, running } = start();
    flood(shell);
    shell.exit(0);
    await settle();
    leave({ terminal, page });
    expect(await running).toEqual({ exitCode: 0 });

    const next = new FakeTerminalPage(terminal);
    await next.drawAll();
    expect(next.output.endsWith("the end")).toBe(true);
    expect(next.output.length).toBeLessThan(LOG_LIMIT);
    expect(next.output.length).toBeGreaterThan(LOG_LIMIT / 2);
  });

  it("is marked as old when a second page is given it", async () => {
    const { terminal, shell, page } = start();
    shell.print("\x1b[c");
    await page.drawAll();
    expect(page.entries[0].at).toBeGreaterThan(0);
    expect(new FakeTerminalPage(terminal).entries[0].at).toBe(0);
  });

  it("is replaced by a snapshot of it", async () => {
    const { terminal, shell, page } = start();
    shell.print("before");
    await page.drawAll();
    shell.print("after");
    await settle();
    terminal.receive({ type: "snapshot", through: page.entries[0].id, text: "picture", size: terminal.size });

    const next = new FakeTerminalPage(terminal);
    expect(next.entries).toMatchObject([{ kind: "snapshot", text: "picture" }, { kind: "output" }]);
    expect(next.output).toBe("after");
  });

  it("leaves its modes behind when it is dropped, and the program is asked to repaint", async () => {
    const { terminal, shell, page } = start();
    shell.print("\x1b[?1049h");
    await page.drawAll({ sequences: "\x1b[?1049h" });
    page.detach();
    flood(shell);
    await settle();

    const next = new FakeTerminalPage(terminal);
    await next.drawAll();
    expect(next.entries[0]).toMatchObject({ kind: "gap", modes: "\x1b[?1049h" });
    expect(shell.sizes.slice(-2).map((size) => size.cols)).toEqual([79, 80]);
  });

  it("prints text with no control characters", () => {
    const { terminal, page } = start();
    terminal.print("Welcome\x1b[2J\x9b6n\x07\nto 服务器\n");
    expect(page.entries).toMatchObject([{ kind: "line", text: "Welcome[2J6n\r\nto 服务器" }]);
  });
});

describe("shells", () => {
  it("hear of a resize from while they were opening, and of each one after", () => {
    const terminal = new Terminal();
    const shell = new FakeShell(terminal.size);
    terminal.receive({ type: "fitted", size: { cols: 45, rows: 40 } });
    void terminal.run(shell);
    terminal.receive({ type: "fitted", size: { cols: 45, rows: 40 } });
    terminal.receive({ type: "fitted", size: { cols: 45, rows: 20 } });
    expect(shell.sizes.map((size) => size.rows)).toEqual([24, 40, 20]);
  });

  it("inherit neither the input nor the modes from the time of a dead one", async () => {
    const { terminal, shell, page, running } = start();
    const vim = { applicationCursor: true, bracketedPaste: true };
    shell.print("vim");
    await page.drawAll(vim);
    shell.print("last words");
    shell.cut("connectionLost");
    await expect(running).rejects.toThrow("connectionLost");
    terminal.send("rm -rf build\r");

    const next = new FakeShell(terminal.size);
    void terminal.run(next);
    terminal.receive({ type: "drawn", through: 2, modes: { ...vim, sequences: "" } });
    terminal.press("up");
    terminal.paste("x");
    expect(next.input).toBe("\x1b[Ax");
    expect(page.entries.map((entry) => entry.kind)).toEqual(["output", "output", "reset"]);
  });
});

describe("input", () => {
  it("holds a modifier for one key, or locks it, and never applies it to a report", () => {
    const { terminal, shell } = start();
    const type = (text: string) => terminal.receive({ type: "keys", text });
    terminal.latches.step("ctrl");
    terminal.receive({ type: "report", data: "\x1b[I" });
    type("c");
    type("c");
    terminal.latches.step("alt");
    terminal.latches.step("alt");
    type("b");
    terminal.press("left");
    terminal.latches.step("alt");
    type("b");
    expect(shell.input).toBe("\x1b[I\x03c\x1bb\x1b[1;3Db");
  });

  it("tells the page's prediction whether a paste ends the line, and nothing of its text", () => {
    const { terminal } = start();
    const told = [];
    terminal.attach({ post: (command) => command.type === "predict" && told.push(command.keys), setKeyboard() {} });
    terminal.paste("ls");
    terminal.runText("ls");
    expect(told).toEqual([null, "\r"]);
  });

  it("knows when a paste would run, and runs text with one Enter outside the bracket", async () => {
    const { terminal, shell, page } = start();
    expect(terminal.pasteMayRun("ls")).toBe(false);
    expect(terminal.pasteMayRun("ls\n")).toBe(true);
    shell.print("$ ");
    await page.drawAll({ bracketedPaste: true });
    expect(terminal.pasteMayRun("ls\n")).toBe(false);
    terminal.runText("a\nb\n");
    expect(shell.input).toBe("\x1b[200~a\rb\x1b[201~\r");
  });
});

it("reads the screen from the page, and does not wait for one that has gone", async () => {
  const { terminal, page } = start();
  const answered = terminal.readScreen();
  terminal.receive({ type: "screen", text: "$ ls" });
  const abandoned = terminal.readScreen();
  page.detach();
  expect(await Promise.all([answered, abandoned, terminal.readScreen()])).toEqual(["$ ls", "", ""]);
});
