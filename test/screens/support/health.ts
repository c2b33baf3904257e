import { writeFile } from "node:fs/promises";
import type { terminalOf } from "../../browser/terminal-driver";

const paint = (style: number | string, text: string) => `\x1b[${style}m${text}\x1b[0m`;
const [RED, GREEN, YELLOW, BLUE, MAGENTA, CYAN] = [31, 32, 33, 34, 35, 36];

function gauge(name: string, percent: number) {
  const bars = "|".repeat(Math.round(percent * 0.28)).padEnd(28);
  return `${paint(CYAN, name.padEnd(5))}[${paint(percent > 85 ? RED : percent > 60 ? YELLOW : GREEN, bars)}] ${percent}%`;
}

const unit = (name: string, colour: number, state: string, since: string) =>
  `│ ${name.padEnd(11)}│ ${paint(colour, `● ${state}`.padEnd(13))}│ ${since.padStart(8)} │`;
const request = (time: string, status: number, line: string) =>
  `${paint(BLUE, time)} ${paint(status >= 500 ? RED : status >= 400 ? YELLOW : GREEN, String(status))} ${line}`;

const REPORT = [
  "",
  ...Object.entries({ cpu0: 34, cpu1: 72, mem: 58, disk: 91 }).map((reading) => gauge(...reading)),
  "",
  `${paint(CYAN, "req/s")} ${paint(MAGENTA, "▁▂▂▃▂▃▄▅▄▃▄▆▇█▇▅▃▂▃▄▅▆▅▄▃▃▂▃")}  412`,
  "",
  "┌────────────┬──────────────┬──────────┐",
  unit("nginx", GREEN, "running", "41 days"),
  unit("postgres", GREEN, "running", "41 days"),
  unit("redis", GREEN, "running", "12 days"),
  unit("api", YELLOW, "reloading", "4 s"),
  unit("backup", RED, "failed", "2 h"),
  "└────────────┴──────────────┴──────────┘",
  "",
  request("03:12:07", 200, "GET  /api/orders"),
  request("03:12:07", 201, "POST /api/orders"),
  request("03:12:08", 404, "GET  /favicon.ico"),
  request("03:12:09", 502, "POST /api/checkout"),
  request("03:12:09", 502, "GET  /api/cart"),
  request("03:12:11", 200, "GET  /healthz"),
  request("03:12:12", 200, "POST /api/checkout"),
  "",
  "https://status.example/web-01",
  "",
];

/** Runs a script that prints a made-up server's health, since a real program would show this machine's. */
export async function showHealth(terminal: ReturnType<typeof terminalOf>, home: string) {
  await writeFile(`${home}/scripts/health`, `#!/bin/sh\ncat <<'END'\n${REPORT.join("\n")}\nEND\n`, { mode: 0o755 });
  await terminal.run("scripts/health");
  await terminal.expectText(/status\.example.*\$$/s);
}
