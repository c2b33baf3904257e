import type { Host } from "~/store/hosts";
import { CodedError } from "~/utils/coded-error";

export class RouteError extends CodedError<"jumpLoop" | "jumpHostMissing"> {
  override readonly name = "RouteError";
}

/** The hosts to connect to, in order, ending with `target`. */
export function routeTo(target: Host, find: (id: string) => Host | undefined): Host[] {
  const route = new Map([[target.id, target]]);
  for (let id = target.jumpHostId; id !== undefined;) {
    if (route.has(id)) throw new RouteError("jumpLoop");
    const hop = find(id);
    if (!hop) throw new RouteError("jumpHostMissing");
    route.set(id, hop);
    id = hop.jumpHostId;
  }
  return [...route.values()].reverse();
}
