import { useState } from "react";
import { useStore } from "zustand";
import { ViewerScreen } from "~/areas/viewer/viewer-screen";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";

export default function ViewerRoute() {
  const open = useStore(useCore().viewers.state, (state) => state.viewer);
  // Each viewer gets a screen of its own, and a closed one stays in view while the screen slides away.
  const [{ viewer, count }, setShown] = useState({ viewer: open, count: 0 });
  if (open && open !== viewer) setShown({ viewer: open, count: count + 1 });
  return viewer ? <ViewerScreen key={count} viewer={viewer} /> : <Missing />;
}
