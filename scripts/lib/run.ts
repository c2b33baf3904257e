import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";
import { ScriptError } from "./main";
import { ROOT } from "./paths";

interface RunOptions {
  /** Defaults to the checkout. */
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Runs a program with no shell, showing its output. Rejects unless it exits with 0. */
export async function run(program: string, args: string[], options?: RunOptions): Promise<void> {
  await execute(program, args, "inherit", options);
}

/** Like `run`, but returns the program's standard output. */
export function capture(program: string, args: string[], options?: RunOptions): Promise<string> {
  return execute(program, args, "pipe", options);
}

async function execute(program: string, args: string[], stdout: "inherit" | "pipe", options: RunOptions = {}) {
  const child = spawn(program, args, {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, ...options.env },
    stdio: ["ignore", stdout, "inherit"],
  });
  const [output] = await Promise.all([child.stdout ? text(child.stdout) : "", once(child, "close")]);
  if (child.exitCode !== 0) throw new ScriptError(`Failed: ${[path.basename(program), ...args].join(" ")}`);
  return output;
}
