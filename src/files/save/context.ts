import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { Consent } from "./consent";
import type { SaveRequest } from "./request";
import type { Staging } from "./staging";

/** What the steps of one save share. */
export interface SaveContext {
  sftp: Sftp;
  request: SaveRequest;
  consent: Consent;
  /** Makes a staging folder inside `parent`. It is cleared away however the save ends. */
  stageIn: (parent: RemotePath) => Promise<Staging>;
}
