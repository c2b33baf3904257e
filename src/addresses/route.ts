import { AppError } from "~/errors/app-error";
import type { Host } from "~/store/hosts";

/** Lists the hosts to connect to, in order, ending with `target`. */
export function routeTo(target: Host, find: (id: string) => Host | undefined): Host[] {
  const route = new Map([[target.id, target]]);
  for (let id = target.jumpHostId; id !== undefined;) {
    if (route.has(id)) throw new AppError("jumpLoop");
    const hop = find(id);
    if (!hop) throw new AppError("jumpHostMissing");
    route.set(id, hop);
    id = hop.jumpHostId;
  }
  return [...route.values()].reverse();
}
