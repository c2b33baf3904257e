import type { HostKey } from "~/ssh/transport";
import type { EngineAddress } from "./processes/engine-client";

export interface PracticeLogin {
  host: string;
  port: number;
  username: string;
  password: string;
}

type ShopServer = PracticeLogin & { hostKey: HostKey };

/** These servers stand behind the sample group Shop. They take the practice server's password. */
export type Shop = Record<"healthy" | "sick", ShopServer>;

/** This is what one run tells its page, at /preview.json. None of it is in the bundle, which any site may include. */
export interface PreviewSettings {
  engine: EngineAddress;
  practice: PracticeLogin;
  shop?: Shop;
}

export function previewSettingsJson(engine: EngineAddress, practice: PracticeLogin, shop?: Shop): string {
  const loginOf = ({ host, port, username, password }: PracticeLogin): PracticeLogin => ({
    host,
    port,
    username,
    password,
  });
  const serverOf = (server: ShopServer): ShopServer => ({ ...loginOf(server), hostKey: server.hostKey });
  return JSON.stringify({
    engine,
    practice: loginOf(practice),
    shop: shop && { healthy: serverOf(shop.healthy), sick: serverOf(shop.sick) },
  } satisfies PreviewSettings);
}

export async function fetchPreviewSettings(): Promise<PreviewSettings> {
  const response = await fetch("/preview.json");
  if (!response.ok) throw new Error("Open the preview at an address that `npm run dev` printed.");
  return (await response.json()) as PreviewSettings;
}
