import { createStore } from "zustand/vanilla";
import type { LeaseOptions } from "~/connections/lease";
import type { AppActivity } from "~/services/device";
import type { Subject } from "./content";
import { Viewer } from "./viewer";

/** This class holds the one viewer that is open. */
export class Viewers {
  readonly state = createStore<{ viewer?: Viewer; wrap: boolean }>(() => ({ wrap: true }));

  private isInFront = true;

  constructor(activity: AppActivity) {
    activity.subscribe((state) => void (this.isInFront = state !== "background"));
  }

  /** Starts reading at once, so that the text is on its way while the screen slides in. */
  open(subject: Subject, connect?: LeaseOptions["connect"]): Viewer {
    const viewer = new Viewer(subject, () => this.isInFront, connect);
    this.state.getState().viewer?.close();
    this.state.setState({ viewer });
    return viewer;
  }

  close(viewer: Viewer): void {
    viewer.close();
    if (this.state.getState().viewer === viewer) this.state.setState({ viewer: undefined });
  }
}
