/** Tells whether `name` fits a pattern in which `*` stands for any text and `?` for one character. */
export function matchesWildcard(pattern: string, name: string): boolean {
  // Only the latest `*` is ever retried. A regular expression would retry them all, in exponential time.
  let afterStar = -1;
  let retryAt = 0;
  for (let inPattern = 0, inName = 0; inName < name.length || inPattern < pattern.length;) {
    const wanted = pattern[inPattern];
    if (wanted === "*") {
      afterStar = ++inPattern;
      if (afterStar === pattern.length) return true;
      retryAt = inName;
    } else if (inName < name.length && (wanted === "?" || wanted === name[inName])) {
      inPattern++;
      inName++;
    } else if (afterStar >= 0 && retryAt < name.length) {
      inPattern = afterStar;
      inName = ++retryAt;
    } else {
      return false;
    }
  }
  return true;
}

/** As in OpenSSH, a name matches a list when one pattern fits it, and none that starts with `!` does. */
export function matchesPatternList(patterns: readonly string[], name: string): boolean {
  const fitting = patterns.filter((pattern) => matchesWildcard(pattern.replace(/^!/, ""), name));
  return fitting.length > 0 && !fitting.some((pattern) => pattern.startsWith("!"));
}
