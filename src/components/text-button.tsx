import type { Role } from "react-native";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface TextButtonProps {
  label: string;
  /** This names the button for a screen reader where `label` alone does not say what it acts on. */
  "aria-label"?: string;
  onPress: () => void;
  /** `link` when it leads to another screen. */
  role?: Extract<Role, "button" | "link">;
  disabled?: boolean;
  className?: string;
}

export function TextButton({ label, className = "", ...props }: TextButtonProps) {
  return (
    <Touchable className={`min-h-11 min-w-11 justify-center ${className}`} {...props}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}
