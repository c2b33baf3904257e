import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { ACCEPTED, BACKSPACE, IN_TMUX, PROMPT, ROUND_TRIP_MS, start, wait } from "../../../../test/fakes/typist";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("a secret never shows", () => {
  test.each(["\r", "\x03", "\t", "\x1b", "\x1b[A", "\x1bb", "\x02", null])("after the input %j", (control) => {
    const user = start();
    user.echo("a");
    user.type(control, ..."secret");
    wait(5000);
    expect(user.everShown).toBe("");
  });

  test.each(["*", "x", "X", "•", "."])("at a prompt that echoes %s, even if the password starts with it", (mask) => {
    const user = start();
    user.echo("a");
    user.exchange("\r", "\r\nPassword> ");
    for (const key of `${mask}${mask}secret`) user.exchange(key, mask);
    expect(user.everShown).toBe("");
  });

  test.each([
    ["in a shell", ACCEPTED],
    ["after a progress line", `${ACCEPTED}Working, 50% done... `],
    ["where a program has left bracketed paste on", "\r\n"],
    ["on a row that once held a wrapped line", `${"a".repeat(38)}\r \r\x1b[?2004l`],
    ["in tmux's right pane", `${IN_TMUX}\r\n$ top   │`],
  ])("when the system echoes its start ahead of the prompt, %s", (_, answer) => {
    const user = start();
    user.echo("a");
    user.exchange("\r", answer);
    user.echo("se# $ c");
    user.type(..."ret");
    expect(user.everShown).toBe("");
  });

  test("when a typo in it is corrected while other output comes", () => {
    const user = start();
    user.echo("a");
    user.exchange("\r", "\r\nPassword> ");
    user.exchange(`z${BACKSPACE}`, "\x07");
    user.type(..."secret");
    expect(user.everShown).toBe("");
  });

  test("when it starts like the end of its command, whose echo is late", () => {
    const user = start();
    user.echo("l");
    user.type("s", "\r");
    wait(2000);
    user.exchange("", "\r(redrawn) $ l", 0);
    user.type(..."s123");
    user.print("s");
    expect(user.everShown).not.toMatch(/\d/);
  });

  test("when it starts like a command that was typed ahead, which the shell echoes a second time", () => {
    const user = start();
    user.exchange("\r", ACCEPTED);
    user.echo("sudo ls");
    user.exchange("\r", `\r\n${PROMPT}`);
    user.exchange("su123", "s");
    user.print("u");
    expect(user.everShown).toBe("");
  });

  test("after output that starts as the shell's prompt does", () => {
    const user = start("# ");
    user.exchange("\r", "\r\n# Step one... ");
    user.echo("se");
    expect(user.everShown).toBe("");
  });

  test("when a space in it could pass for the one that ends a script's prompt", () => {
    const user = start("$ ");
    user.exchange("\r1 2 3", "\r\nPIN> ");
    user.exchange("", "\r\nPIN> 1");
    user.print(" 2");
    expect(user.everShown).toBe("");
  });

  test("after output with no words that comes well after the last echo", () => {
    const user = start();
    user.echo("a");
    wait(1000);
    user.print("\x1b[s 🔑\x1b[u");
    user.type(..."secret");
    expect(user.everShown).toBe("");
  });
});

describe("whatever the pace of the user, the link and the program", () => {
  const times = (most) => fc.array(fc.nat(most), { minLength: 40, maxLength: 40 });
  const QUESTIONS = [" Password: ", "\r\x1b[KPIN", "\x1b[s\x1b[5HPassword:\x1b[u", "\x1b[s (key)\x1b[u"];

  /** Plays keys and output, each a time and a text. Output keeps its order, and what is held up comes in one piece. */
  function play(user, keys, output, delays) {
    let arrival = 0;
    const pieces = new Map();
    for (const [index, [at, text]] of output.toSorted(([a], [b]) => a - b).entries()) {
      arrival = Math.max(arrival, at + delays[index]);
      pieces.set(arrival, (pieces.get(arrival) ?? "") + text);
    }
    const events = [
      ...keys.map(([at, key]) => [at, () => user.type(key)]),
      ...[...pieces].map(([at, text]) => [at, () => text && user.print(text)]),
    ];
    const began = performance.now();
    for (const [at, happen] of events.sort(([a], [b]) => a - b)) {
      wait(Math.max(began + at - performance.now(), 0));
      happen();
    }
    wait(5000);
    return [...pieces];
  }

  function timeKeys(text, gaps) {
    let at = 0;
    return [...text].map((key, index) => [(at += 1 + gaps[index]), key]);
  }

  // Only a shell that switches bracketed paste off can be told from a program that prints that shell's own prompt.
  const LEADS = ["", "> ", "PIN> ", "==> Installing ", "# Step one... ", "Done: 99% ", "#### ", "9$ each, wait "];
  test.each([
    ["a shell", "\x1b[?2004h", ACCEPTED, [...LEADS, "$ ", "web:~$ ", "router#"]],
    ["Mosh or an older tmux", IN_TMUX, ACCEPTED, [...LEADS, "$ ", "web:~$ ", "router#"]],
    ["a newer tmux", IN_TMUX, "\r\n", LEADS],
    ["a shell with no bracketed paste", "", "\r\n", LEADS],
  ])("nothing is guessed in a program that runs in %s, wherever its echo stops", (_, modes, accepted, leads) => {
    const world = fc.record({
      gaps: times(400),
      delays: times(900),
      lead: fc.constantFrom(...leads),
      secret: fc.constantFrom("s1s23456", "1#234567", "1$ 23456", "1 2 3456", "@> 12345", "# 123456"),
      echoesForMs: fc.nat(1500),
      question: fc.constantFrom("", ...QUESTIONS),
      mask: fc.constantFrom("", "*"),
    });
    let predictedRuns = 0;
    fc.assert(
      fc.property(fc.noBias(world), ({ gaps, delays, lead, secret, echoesForMs, question, mask }) => {
        const user = start(`${modes}web:~$ `);
        const keys = timeKeys(`sudo ls\r${secret}\r87`, gaps);
        const enter = keys.find(([, key]) => key === "\r");
        const stopsAt = enter[0] + echoesForMs;
        const answers = keys.map(([at, key]) => {
          if (at === enter[0]) return [at, accepted + lead];
          return [at, key === "\r" ? "\r\n" : at > stopsAt ? mask : key];
        });
        play(user, keys, [...answers, [stopsAt, question]], delays);
        expect(user.everShown).not.toMatch(/[1-8]/);
        if (user.everShown) predictedRuns++;
      }),
      { seed: 14, numRuns: 100 },
    );
    expect(predictedRuns).toBeGreaterThan(80);
  });

  test("a line editor that stops echoing gets no guess once its question has come or an echo is overdue", () => {
    const world = fc.record({
      gaps: times(400),
      echoedKeys: fc.integer({ min: 1, max: 4 }),
      asksAfterMs: fc.constantFrom(0, 20, 200, 500),
      question: fc.constantFrom("", ...QUESTIONS),
    });
    fc.assert(
      fc.property(fc.noBias(world), ({ gaps, echoedKeys, asksAfterMs, question }) => {
        const user = start();
        const keys = timeKeys(`${"name".slice(-echoedKeys)}12345678`, gaps);
        const [echoed, secret] = [keys.slice(0, echoedKeys), keys.slice(echoedKeys)];
        const output = [...echoed, [echoed.at(-1)[0] + asksAfterMs, question]];
        const pieces = play(user, keys, output, Array(5).fill(ROUND_TRIP_MS));

        const knownAt = Math.min(question ? pieces.at(-1)[0] : Infinity, secret[0][0] + 1.7 * ROUND_TRIP_MS);
        expect(secret.filter(([at, key]) => at > knownAt && user.everShown.includes(key))).toEqual([]);
      }),
      { seed: 14, numRuns: 150 },
    );
  });
});
