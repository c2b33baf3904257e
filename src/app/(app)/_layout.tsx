import { Stack } from "expo-router";
import { SheetHost } from "~/components/sheet-host";
import { usePalette } from "~/hooks/use-theme";

export const unstable_settings = { anchor: "index" };

export default function AppLayout() {
  const { ground } = usePalette();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
      <SheetHost />
    </>
  );
}
