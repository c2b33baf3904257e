import type { Host } from "~/store/hosts";

export class RouteError extends Error {
  override readonly name = "RouteError";

  constructor(readonly code: "jumpLoop" | "jumpHostMissing") {
    super(code);
  }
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
