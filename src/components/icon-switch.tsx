import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconSwitchProps {
  icon: IconName;
  /** This is the accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** This toolbar button stays lit while its setting is on. */
export function IconSwitch({ icon, label, value, onChange }: IconSwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className={`m-0.5 h-11 w-11 items-center justify-center rounded-lg ${value ? "bg-wash" : ""}`}
      onPress={() => onChange(!value)}
    >
      <Icon name={icon} tone={value ? "accent" : "ink"} />
    </Touchable>
  );
}
