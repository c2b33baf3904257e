import { Image } from "react-native";
import { usePalette } from "~/hooks/use-theme";

/** The whelk shell. */
export function Mark({ size = 96 }: { size?: number }) {
  const { accent } = usePalette();
  return (
    <Image
      aria-hidden
      source={require("../../assets/images/mark.png")}
      tintColor={accent}
      style={{ width: size, height: size }}
    />
  );
}
