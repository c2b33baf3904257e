/** The keys that turn `before` into `after` at the end of a line: Backspace back to where they differ, then the rest. */
export function keysForEdit(before: string, after: string): string {
  const [old, next] = [[...before], [...after]];
  let same = 0;
  while (same < old.length && old[same] === next[same]) same++;
  return "\x7f".repeat(old.length - same) + next.slice(same).join("").replaceAll("\n", "\r");
}
