import type { EngineAddress } from "./processes/engine-client";

export interface PracticeLogin {
  host: string;
  port: number;
  username: string;
  password: string;
}

/** What one run tells its page, at /preview.json. None of it is in the bundle, which any site may include. */
export interface PreviewSettings {
  engine: EngineAddress;
  practice: PracticeLogin;
}

export function previewSettingsJson(engine: EngineAddress, { host, port, username, password }: PracticeLogin): string {
  return JSON.stringify({ engine, practice: { host, port, username, password } } satisfies PreviewSettings);
}

export async function fetchPreviewSettings(): Promise<PreviewSettings> {
  const response = await fetch("/preview.json");
  if (!response.ok) throw new Error("Open the preview at an address that `npm run dev` printed.");
  return (await response.json()) as PreviewSettings;
}
