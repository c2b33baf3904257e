import { View, type ViewProps } from "react-native";

/** Holds buttons that leave the keyboard's focus where it is when a pointer presses them. */
export function Unfocusable(props: ViewProps) {
  return <View onPointerDown={(event) => event.preventDefault()} {...props} />;
}
