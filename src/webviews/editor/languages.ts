import type { StreamParser } from "@codemirror/language";
import { css } from "@codemirror/legacy-modes/mode/css";
import { diff } from "@codemirror/legacy-modes/mode/diff";
import { dockerFile } from "@codemirror/legacy-modes/mode/dockerfile";
import { javascript, json } from "@codemirror/legacy-modes/mode/javascript";
import { lua } from "@codemirror/legacy-modes/mode/lua";
import { properties } from "@codemirror/legacy-modes/mode/properties";
import { python } from "@codemirror/legacy-modes/mode/python";
import { shell } from "@codemirror/legacy-modes/mode/shell";
import { simpleMode } from "@codemirror/legacy-modes/mode/simple-mode";
import { toml } from "@codemirror/legacy-modes/mode/toml";
import { html, xml } from "@codemirror/legacy-modes/mode/xml";
import { yaml } from "@codemirror/legacy-modes/mode/yaml";

/**
 * The shape of most files in /etc: a directive, its values, and comments after `#`. It serves nginx too, whose own
 * mode takes the wildcard in an `include` for the start of a comment.
 */
const directives = simpleMode({
  start: [
    { regex: /\s*[#;].*/, sol: true, token: "comment" },
    { regex: /\s+#.*/, token: "comment" },
    { regex: /\s*(?:\[.*\]|<\/?\w+)/, sol: true, token: "heading" },
    { regex: /\s*[a-z_][\w.-]*/i, sol: true, token: "keyword" },
    { regex: /"[^"]*"?|'[^']*'?/, token: "string" },
    { regex: /\d[\w.:/]*/, token: "number" },
    { regex: /[\w./-]+/, token: null },
  ],
});

/** The first match wins. */
const BY_PATH: [RegExp, StreamParser<unknown>][] = [
  [/\.ya?ml$|\/\.kube\/config$/, yaml],
  [/\.json[c5]?$/, json],
  [/\.toml$/, toml],
  [/\.(xml|svg|plist)$/, xml],
  [/\.html?$/, html],
  [/\.css$/, css],
  [/\.[cm]?[jt]s$/, javascript],
  [/\.py$/, python],
  [/\.lua$/, lua],
  [/\.(diff|patch)$/, diff],
  [/\.(ba|z|k)?sh$|(bash|zsh)rc$|[./_]profile$|\.env(\.\w+)?$|\/etc\/(default\/|environment$)/, shell],
  [/\/(docker|container)file[^/]*$/, dockerFile],
  [/\.(ini|cnf|properties|service|socket|timer|mount|target|network|netdev|desktop|repo)$|\.git\/?config$/, properties],
  [/\/(etc|nginx)\/|\.(conf|cfg|cf|rules)$|config$|\/(crontab|caddyfile)$/, directives],
];

/** Tells a file's format by its path, or a script's by its first line. */
export function parserFor(path: string, firstLine: string): StreamParser<unknown> | undefined {
  if (/^#!.*\b(ba|da|z|k)?sh\b/.test(firstLine)) return shell;
  if (/^#!.*\bpython/.test(firstLine)) return python;
  const plain = path.toLowerCase().replace(/(\.(bak|old|orig|dist|example|sample)|~)$/, "");
  return plain.endsWith(".log") ? undefined : BY_PATH.find(([pattern]) => pattern.test(plain))?.[1];
}
