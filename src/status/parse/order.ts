import type { Health, Service } from "../sample";

const HEALTH_ORDER: Health[] = ["failed", "changing", "running", "stopped"];

export function failedFirst<Item extends Service>(items: Item[]): Item[] {
  const isOldFailure = (item: Item): boolean => "engine" in item && item.exitedLongAgo && item.health === "failed";
  const rank = (item: Item): number => HEALTH_ORDER.indexOf(item.health) + (isOldFailure(item) ? 0.5 : 0);
  return items.sort((a, b) => rank(a) - rank(b) || (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
}
