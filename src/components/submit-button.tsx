import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Spinner } from "./spinner";
import { TextButton } from "./text-button";

interface SubmitButtonProps {
  /** If not "Save". */
  label?: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

/** What commits a screen. It belongs in the header, where the keyboard cannot cover it. */
export function SubmitButton({ label, busy, ...button }: SubmitButtonProps) {
  const { t } = useTranslation();
  return busy ? (
    <View className="w-14">
      <Spinner />
    </View>
  ) : (
    <TextButton label={label ?? t("common.save")} className="px-3" {...button} />
  );
}
