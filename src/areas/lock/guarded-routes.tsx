import { withLayoutContext } from "expo-router";
import { StackRouter, useNavigationBuilder } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useLockState } from "~/hooks/use-lock";

/** A `Slot` that keeps a link to a protected route until its guard opens. `Stack` takes that option, but ignores it. */
const Routes = withLayoutContext(function PatientSlot({ id, children }: { id?: string; children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, {
    id,
    children,
    UNSTABLE_routeNamesChangeBehavior: "lastUnhandled",
  });
  const route = state.routes[state.index];
  return <NavigationContent>{route && descriptors[route.key]?.render()}</NavigationContent>;
});

/** Every route. A guard unmounts what it protects, so it serves only the lock at launch. */
export function GuardedRoutes() {
  const sealed = useLockState(({ phase }) => phase === "sealed");
  return (
    <Routes>
      <Routes.Protected guard={!sealed}>
        <Routes.Screen name="(app)" />
        <Routes.Screen name="+not-found" />
      </Routes.Protected>
      <Routes.Protected guard={sealed}>
        <Routes.Screen name="unlock" />
      </Routes.Protected>
    </Routes>
  );
}
