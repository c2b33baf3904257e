import { NAME_LIMIT } from "./fields";

/** Adds `suffix` to a name, which is cut short if it must be, though never within a character. */
export function nameOfCopy(name: string, suffix: string): string {
  return `${name.slice(0, NAME_LIMIT - suffix.length - 1).replace(/[\ud800-\udbff]$/, "")} ${suffix}`;
}

export function shortenName(name: string): string {
  return name.length > NAME_LIMIT ? nameOfCopy(name, "…") : name;
}
