import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { GuardedRoutes } from "~/areas/lock/guarded-routes";
import { LockGate } from "~/areas/lock/lock-gate";
import { Themed } from "~/components/themed";
import { useAppearance } from "~/hooks/use-appearance";
import { useLockState } from "~/hooks/use-lock";

export { CrashScreen as ErrorBoundary } from "~/components/crash-screen";

// Queries go over SSH, not the internet, so the library's idea of being offline does not apply.
// Mutations can carry secrets, so none is kept once its screen has gone.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

export default function RootLayout() {
  const { ready, scheme } = useAppearance();
  const checking = useLockState(({ phase }) => phase === "checking");
  if (!ready || checking) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <Themed className="flex-1">
            <LockGate>
              <GuardedRoutes />
            </LockGate>
          </Themed>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
