export type Level = "normal" | "high" | "critical";

/** Rates how much of a processor, of memory or of a disk is in use. */
export function levelOf(share: number | undefined): Level {
  if (share === undefined || share < 0.8) return "normal";
  return share < 0.9 ? "high" : "critical";
}
