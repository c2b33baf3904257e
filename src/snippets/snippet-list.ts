import type { Snippet } from "~/store/snippets";
import { search } from "~/utils/search";
import { sortByText } from "~/utils/sort";

const EXCERPT_LENGTH = 120;

/** Sorts by the user's order. Snippets that share an index, as after an import, stay in the order stored. */
export function sortSnippets(snippets: readonly Snippet[]): Snippet[] {
  return [...snippets].sort((a, b) => a.sortIndex - b.sortIndex);
}

export function sameTag(a: string, b: string | undefined): boolean {
  return a.toLowerCase() === b?.toLowerCase();
}

/** Keeps the first spelling of tags that differ only in letter case. */
export function distinctTags(tags: readonly string[]): string[] {
  const seen = new Set<string>();
  return tags.filter((tag) => !seen.has(tag.toLowerCase()) && seen.add(tag.toLowerCase()));
}

export function tagNames(snippets: readonly Snippet[]): string[] {
  return sortByText(distinctTags(snippets.flatMap((snippet) => snippet.tags)), (tag) => tag);
}

export function filterSnippets(
  snippets: readonly Snippet[],
  { query, tag }: { query: string; tag?: string },
): readonly Snippet[] {
  const tagged = tag ? snippets.filter(({ tags }) => tags.some((own) => sameTag(own, tag))) : snippets;
  return search(tagged, query, ({ name, tags, body }) => [name, ...tags.map((own) => `#${own}`), body].join(" "));
}

/** Gives the start of the body, on one line. */
export function excerpt({ body }: Snippet): string {
  return body
    .trim()
    .slice(0, EXCERPT_LENGTH)
    .replace(/\s*\n\s*/g, " ¶ ");
}
