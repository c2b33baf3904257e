import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Mark } from "~/components/mark";
import { SafeArea } from "~/components/screen";
import { Text } from "~/components/text";
import { useAnnouncement } from "~/hooks/use-announcement";

const CENTRED = { flexGrow: 1, justifyContent: "center" } as const;

interface LockFrameProps {
  title: string;
  help?: string;
  error?: string;
  children: ReactNode;
}

/** One step of the lock screen. */
export function LockFrame({ title, help, error, children }: LockFrameProps) {
  useAnnouncement(error);
  return (
    <SafeArea underKeyboard>
      <KeyboardAwareScrollView bottomOffset={96} keyboardShouldPersistTaps="handled" contentContainerStyle={CENTRED}>
        <View className="w-full max-w-md gap-4 self-center p-6">
          <View className="items-center">
            <Mark />
          </View>
          <Text role="heading" aria-live="polite" variant="title" className="text-center">
            {title}
          </Text>
          {help ? (
            <Text tone="muted" className="text-center">
              {help}
            </Text>
          ) : null}
          {error ? (
            <Text role="alert" tone="danger" className="text-center">
              {error}
            </Text>
          ) : null}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </SafeArea>
  );
}
