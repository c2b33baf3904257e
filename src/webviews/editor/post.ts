import type { EditorEvent } from "~/files/text/protocol";
import { postToApp } from "../bridge";

export const post = postToApp<EditorEvent>;
