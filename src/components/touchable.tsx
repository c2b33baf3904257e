import { Pressable, type PressableProps } from "react-native";
import { useShieldedPress } from "./tap-shield";

export interface TouchableProps extends PressableProps {
  /** False keeps a disabled control readable. */
  dimmed?: boolean | null;
}

/** The base of everything that can be tapped: it dims while pressed and while disabled. */
export function Touchable({
  role = "button",
  disabled,
  dimmed = disabled,
  className = "",
  onPress,
  ...props
}: TouchableProps) {
  const press = useShieldedPress(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`active:opacity-50 ${dimmed ? "opacity-40" : ""} ${className}`}
      onPress={press}
      {...props}
    />
  );
}
