import { Pressable, type PressableProps } from "react-native";

/** The base of everything that can be tapped: it dims while pressed and while disabled. */
export function Touchable({ role = "button", disabled, className = "", ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`active:opacity-50 ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
