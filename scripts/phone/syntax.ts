import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { localModuleFiles } from "./files";

/** Parses the local modules' Kotlin and Swift. Only their compilers could check the types. */
export function checkSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  for (const file of localModuleFiles(/(android\/src\/.*\.kt|ios\/\w+\.swift)$/)) {
    const fault = firstFault(parse(file.endsWith(".kt") ? "kotlin" : "swift", readText(file)).root());
    if (fault) throw new ScriptError(`Syntax error at ${file}:${fault.range().start.line + 1}`);
  }
}

function firstFault(node: SgNode): SgNode | undefined {
  // tree-sitter stands an empty node in for a token that is missing.
  if (node.kind() === "ERROR" || node.text() === "") return node;
  return node.children().map(firstFault).find(Boolean);
}
