import { describe, expect, test } from "vitest";
import { testQuoting } from "../../test/harness/quoting-properties";
import { fillIn, findMisplaced, findUndeclared, overflowsLine } from "./variables";

const template = (body, names = ["v"]) => ({ body, variables: names.map((name) => ({ name })) });

describe.each(["sh", "bash"] as const)("in %s", (shell) => testQuoting(shell));

test.each([
  "systemctl restart {{v}}",
  "{{v}} --version",
  "tail /var/log/{{v}}.log ~/{{v}} --lines={{v}} *{{v}}*",
  "docker ps --format '{{.Names}}' | grep {{v}}",
  `echo "it's" 'say "hi"' \\" $'a\\n' {{v}}`,
  "kill $(pgrep $(basename {{v}}))",
  "diff <(sort {{v}}) b 2>&1 >{{v}}",
  'cp "$(dirname "$PWD")/${a:-b}" `date +%F` $((1 + (2 * 3))) {{v}}',
  "#!/bin/sh\n# Restart it\nif ! [ -f {{v}} ]; then\n  touch {{v}}\nfi",
  '[[ "$a" != b ]] && (cd {{v}})',
  "case {{v}} in [Yy]*) echo {{v}};; esac",
  "f() { ls {{v}}; }",
  "curl \\\n  {{v}}#part",
  "cat <<'EOF' >{{v}}\nport = \"80\"\nEOF\nchmod 600 {{v}}",
  "cat <<<{{v}}",
  `awk '!seen[$0]++' \\!a {{v}} && echo "Done!"`,
  "f={{v}}\nawk '\n\t{ print }\n' \"$f\"",
])("accepts %j", (body) => expect(findMisplaced(template(body))).toBeUndefined());

const REFUSED = {
  quoted: [
    "echo '{{v}}'",
    'echo "a {{v}}"',
    "echo $'{{v}}'",
    'echo "\\" {{v}}"',
    'echo "$(ls {{v}})"',
    "echo $(ls '{{v}}')",
    'echo "$(echo ")") {{v}}"',
    'echo "{{v}}',
  ],
  openQuote: [
    "echo '{{v}}",
    "echo 'a\nb' {{v}}",
    'echo "a\nb" {{v}}',
    "# don't\nls {{v}}",
    "cat <<E\nit's\nE\nls {{v}}",
  ],
  hereDocument: [
    "cat <<E\n{{v}}\nE",
    "cat <<-'E'\n{{v}}\nE",
    "cat <<E\n E\n{{v}}\nE",
    "cat <<A <<B\nA\n{{v}}\nB",
    "cat <<{{v}}",
    'cat <<E"F"\nE\n{{v}}',
    "echo $(cat <<E\n{{v}}\nE\n)",
  ],
  comment: ["ls # {{v}}", "ls;#{{v}}"],
  prefixed: ["echo \\{{v}}", "echo ${{v}}", "ls ~{{v}}"],
  expansion: [
    "echo `ls {{v}}`",
    "echo ${a:-{{v}}}",
    "echo $(({{v}} + 1))",
    "(( {{v}} ))",
    "echo $[{{v}}]",
    "a[{{v}}]=1",
    "a=( [ {{v}} ]=1 )",
    "[[ {{v}} -eq 1 ]]",
    "ls *(e:{{v}}:)",
    `echo "\${a:-'}" {{v}} "'}"`,
    "echo $(( $(ls {{v}}) ))",
  ],
  history: ['echo "done!" {{v}}', "!{{v}}", "!! {{v}}", 'ls {{v}}\necho "!!"', "ls {{v}}\n^a^", "ls\n^a^{{v}}"],
  tab: ["\tx={{v}}", 'cat "a\t" {{v}}'],
  unsure: [
    "echo 'a\\' {{v}}",
    "echo $'\\'' {{v}}",
    "echo $\\\n{{v}}",
    "cat <\\\n<E\n{{v}}\nE",
    "cat <<E\na\\\nE\n{{v}}\nE",
    'echo "$(case a in a) echo " {{v}} ";; esac)"',
    "echo $(ls # )\n) {{v}}",
    "ls >&{{v}}",
    "echo \\c{{v}}",
  ],
};

test.each(Object.entries(REFUSED).flatMap(([hazard, bodies]) => bodies.map((body) => [body, hazard])))(
  "refuses %j as %s",
  (body, hazard) => expect(findMisplaced(template(body))?.hazard).toBe(hazard),
);

test("names the variable at fault and its line", () => {
  expect(findMisplaced(template("cd {{a}}\nls '{{b}}'", ["a", "b"]))).toEqual({ name: "b", line: 2, hazard: "quoted" });
});

test("fills in declared names only, and never looks inside a value", () => {
  const snippet = template("docker ps --format '{{.Names}}' {{a}} {{c}} {{b}} {{a}}", ["b", "a"]);
  expect(fillIn(snippet, ["", "{{b}}"])).toBe("docker ps --format '{{.Names}}' '{{b}}' {{c}} '' '{{b}}'");
  expect(findUndeclared(snippet)).toBe("c");
});

test("measures each filled line in bytes", () => {
  const snippet = template(`${"x".repeat(4000)}\nls {{v}}`);
  expect(overflowsLine(snippet, ["a".repeat(4090)])).toBe(false);
  expect(overflowsLine(snippet, ["你".repeat(1364)])).toBe(true);
});
