import { type ReactNode, use } from "react";
import { useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-actions-sheet";
import type { Tone } from "~/constants/theme";
import { KeepDrags } from "./keep-drags";
import { ProductionStrip } from "./production";
import { SheetHostIds } from "./sheets/registry";
import { Text } from "./text";

interface SheetFrameProps {
  title: string;
  tone?: Tone;
  /** `IconButton`s beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

function SheetTitle({ title, tone, actions }: Omit<SheetFrameProps, "children">) {
  const hostIds = use(SheetHostIds);
  return (
    <>
      {hostIds ? <ProductionStrip hostIds={hostIds} className="mb-1 mt-2" /> : null}
      <View className="min-h-12 flex-row items-center pl-4 pr-1">
        <Text role="heading" variant="title" tone={tone} numberOfLines={3} className="flex-1 py-2 pr-3">
          {title}
        </Text>
        {actions}
      </View>
    </>
  );
}

/** The inside of a sheet: as tall as its content, which scrolls when it must. */
export function Sheet({ children, ...title }: SheetFrameProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <SheetTitle {...title} />
      <View className="pb-4">{children}</View>
    </ScrollView>
  );
}

/** The inside of a sheet that holds a long list. Its height stays put while the list is filtered. */
export function ListSheet({ children, ...title }: SheetFrameProps) {
  const { height } = useWindowDimensions();
  return (
    <View className="shrink" style={{ height: Math.max(height * 0.7, 420) }}>
      <SheetTitle {...title} />
      <KeepDrags>{children}</KeepDrags>
    </View>
  );
}
