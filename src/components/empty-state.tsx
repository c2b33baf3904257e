import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  title: string;
  help?: string;
  /** Above the title: what there is none of. */
  icon?: IconName;
  /** Puts the sign of an error there instead. */
  failed?: boolean;
  /** In place of an icon: a spinner or a picture. */
  figure?: ReactNode;
  /** What to do next, usually one `Button`. */
  children?: ReactNode;
}

/** Fills a screen or pane that is empty, waiting or failed. */
export function EmptyState({ title, help, icon, failed, figure, children }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 p-6"
    >
      {figure}
      {icon ? <Icon name={icon} tone="accent" size={40} /> : null}
      {failed ? <Icon name="alert-circle" tone="danger" size={40} /> : null}
      <Text role="heading" aria-level={2} aria-live="polite" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {help ? (
        <Text tone="muted" className="w-full max-w-md text-center">
          {help}
        </Text>
      ) : null}
      {children ? <View className="min-w-52 max-w-full gap-3 pt-3">{children}</View> : null}
    </ScrollView>
  );
}
