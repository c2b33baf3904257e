import { useRouter } from "expo-router";

/** Goes back, or to Hosts when the screen was opened by a link and has nothing beneath it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
