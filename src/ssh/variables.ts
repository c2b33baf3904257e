import type { RemotePath } from "./sftp";

/** Values for a script's shell variables. Like a path, each may hold any bytes: pass text through `toRemotePath`. */
export type Variables = Record<string, RemotePath>;

/** Puts assignments before a one-line `sh` script. It reads each value as `"$name"`, so none can become syntax. */
export function withVariables(script: string, variables: Variables): string {
  return [...Object.entries(variables).map(assignment), script].join("; ");
}

/** Octal escapes pass through any login shell. The `x` keeps a final newline, which `$( )` would drop. */
function assignment([name, value]: [string, RemotePath]): string {
  if (/^[\w./-]*$/.test(value)) return `${name}=${value}`;
  const escaped = value.replace(/%([0-9A-F]{2})|[^\w./]/gu, (character, hex?: string) => {
    const bytes = hex ? [parseInt(hex, 16)] : new TextEncoder().encode(character);
    return Array.from(bytes, (byte) => `\\${byte.toString(8).padStart(3, "0")}`).join("");
  });
  return `${name}=$(printf "${escaped}x"); ${name}=\${${name}%x}`;
}
