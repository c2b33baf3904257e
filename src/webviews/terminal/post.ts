import type { PageEvent } from "~/terminal/protocol";
import { postToApp } from "../bridge";

export const post = postToApp<PageEvent>;
