import { z } from "zod";
import { idField } from "./fields";

export const SPLIT_PERCENT = { least: 25, even: 50, most: 75 };

const tabSchema = z.object({
  hostId: idField,
  /** The number tells apart the tabs of one host, and names the tab's tmux session. */
  number: z.int().min(1),
  /** A tab that had ended, or whose sign-in was refused, comes back without connecting. */
  connects: z.boolean(),
  /** This names the tmux session that the tab shows in place of its own. */
  tmuxSession: z.string().optional(),
  /** A tab in tmux that is restored out of sight attaches at this size, so that its programs are not resized. */
  size: z.object({ cols: z.int().min(2).max(2000), rows: z.int().min(1).max(2000) }).optional(),
  folder: z.string(),
  order: z.string(),
  showHidden: z.boolean(),
});

/** `tab` is an index into the list of tabs. */
const paneSchema = z.object({ tab: z.int(), view: z.string() }).nullable();

/** The workspace says what was open, so that the next launch can open it again. It holds no output and no secret. */
export const workspaceSchema = z.object({
  tabs: z.array(tabSchema),
  panes: z.tuple([paneSchema, paneSchema]),
  focused: z.literal([0, 1]),
  /** The first pane of a split takes this share of the screen. */
  splitPercent: z.int().min(SPLIT_PERCENT.least).max(SPLIT_PERCENT.most).optional(),
  /** The viewer showed this file of that tab's host. */
  viewed: z.object({ tab: z.int(), path: z.string() }).optional(),
  runningTunnelIds: z.array(idField),
  screen: z.enum(["hosts", "session"]),
});

export type StoredWorkspace = z.infer<typeof workspaceSchema>;
