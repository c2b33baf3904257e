import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "~/hooks/use-announcement";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  /** Shown below, unless there is an error. */
  help?: string;
  error?: string;
  className?: string;
}

/** A control with its label above and its error below. */
export function Field({ label, help, error, className = "", children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : help ? (
        <Text variant="detail">{help}</Text>
      ) : null}
    </View>
  );
}
