import fc from "fast-check";
import { expect, test } from "vitest";
import { fillIn, findMisplaced } from "~/snippets/variables";
import { feedShell, type ShellName } from "./shell-prompt";

const SEED = 20_270_107;
const template = (body: string) => ({ body, variables: [{ name: "v" }] });
const joined = (parts: string[], maxLength: number) =>
  fc.array(fc.constantFrom(...parts), { maxLength, size: "max" }).map((chosen) => chosen.join(""));

const awkwardValue = joined(
  [
    ..."'\"\\!`$;&|<>(){}[]*?~#^%=- aé你😀",
    "''",
    "\\'",
    "!!",
    "$(show)",
    "`show`",
    "$HOME",
    "$&",
    "{{v}}",
    "if",
    "\u2028",
  ],
  12,
);

/** Each calls `show` once with the value alone. */
const COMMANDS = [
  "show {{v}}",
  "true $(show {{v}})",
  "true $(true $(show {{v}}))",
  `true "it's" 'a "b' \\' \\" '{{.Names}}'; show {{v}}`,
  `true "$(true "a b" 'c')" && show {{v}}`,
  "show \\\n  {{v}}",
  "# a 'plain' note\nshow {{v}}",
  "[ a != b ] && show {{v}}",
  `show ""{{v}}""`,
];

const SYNTAX = [
  ...` \n\t'"\`\\$(){}[]#!;=~<`,
  ...[
    " ",
    "\n",
    "a",
    "$a",
    "$(",
    "${a:-",
    "$((",
    "((",
    "))",
    "$[",
    "$'",
    "\\'",
    "\\\n",
    " #",
    "!!",
    "\n^a^",
    "\\c",
    ">&",
  ],
  ...["<<E\n", "<<'E'\n", "\nE\n", "<<<", "case a in a) ", ";; esac", "[[ ", " -eq 1 ]]", "b[", "]=1", "; show "],
  ...["'a'", '"a"', '"$(', ')"', "`a`", "${a}", "$((1))"],
];
/** Runs `show ran` from nearly any place where it is not one quoted word. */
const BREAKOUT = `A $(show ran) \`show ran\` b[$(show ran)];show ran;';show ran;' ";show ran;" !! \\ Z`;

const acceptedJumble = fc
  .tuple(joined(SYNTAX, 7), joined(SYNTAX, 3))
  .map(([before, after]) => `show ${before}{{v}}${after}`)
  // Empty parentheses could define a function that calls itself.
  .filter((body) => !findMisplaced(template(body)) && !/\([\s\\]*\)/.test(body));

/** Checks the rules for a snippet's variables against a real shell. */
export function testQuoting(shell: ShellName, jumbles = 150) {
  test("each value arrives as one unchanged argument", async () => {
    const cases = fc.sample(fc.tuple(fc.constantFrom(...COMMANDS), awkwardValue), { seed: SEED, numRuns: 400 });
    expect(COMMANDS.filter((body) => findMisplaced(template(body)))).toEqual([]);
    const text = cases.map(([body, value]) => fillIn(template(body), [value])).join("\n");
    expect(await feedShell(shell, text)).toEqual(cases.map(([, value]) => [value]));
  });

  test("a value joins the text that it touches", async () => {
    const values = fc.sample(awkwardValue, { seed: SEED, numRuns: 200 });
    const text = values.map((value) => fillIn(template(`show --a={{v}}/'b'{{v}}{{v}}'c'`), [value])).join("\n");
    expect(await feedShell(shell, text)).toEqual(values.map((value) => [`--a=${value}/b${value}${value}c`]));
  });

  test("no jumble of syntax that is accepted lets a value run or come apart", () =>
    fc.assert(
      fc.asyncProperty(acceptedJumble, async (body) => {
        const words = (await feedShell(shell, fillIn(template(body), [BREAKOUT]))).flat();
        expect(words.filter((word) => /A|ran|Z/.test(word.replaceAll(BREAKOUT, "").replace(/\/\S*/g, "")))).toEqual([]);
      }),
      { seed: SEED, numRuns: jumbles },
    ));
}
