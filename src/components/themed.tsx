import { vars } from "nativewind";
import { useMemo } from "react";
import { View, type ViewProps } from "react-native";
import { usePalette } from "~/hooks/use-theme";

/** Gives the colour classes beneath it their values. Each native window needs one: the app's, and a sheet's. */
export function Themed(props: Omit<ViewProps, "style">) {
  const palette = usePalette();
  const style = useMemo(() => vars(palette), [palette]);
  return <View style={style} {...props} />;
}
