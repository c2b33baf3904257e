import { readFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore } from "../fakes/core";
import { addServerHost, startEngine, startOpenSsh } from "../harness";
import { forTest } from "../harness/lifetimes";
import { testQuoting } from "../harness/quoting-properties";

describe.each(["zsh", "zsh with options", "fish"] as const)("variables in %s", (shell) => testQuoting(shell));

test.each([false, true])("a startup snippet finds OpenSSH's prompt (in tmux: %s)", async (resumeWithTmux) => {
  findProgram("tmux", "tmux");
  const [engine, server] = await Promise.all([forTest(startEngine()), forTest(startOpenSsh())]);

  const value = `it's "$HOME" \`id\` !! \\`;
  const snippet = { body: "printf %s {{v}} >>seen", variables: [{ name: "v" }] };
  const dialogue = { askValues: async () => [value], confirm: async () => undefined };
  const core = createTestCore({ transport: engine.transport });
  core.startupSnippets.attach(dialogue);
  const startupSnippetId = core.addSnippet(snippet);
  const session = core.sessions.open(await addServerHost(core, server, { resumeWithTmux, startupSnippetId }));
  if (resumeWithTmux) onTestFinished(() => session.connection.ssh?.exec("tmux kill-server"));

  await expect.poll(() => readFile(path.join(server.home, "seen"), "utf8")).toBe(value);
});
