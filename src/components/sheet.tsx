import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-actions-sheet";
import type { Tone } from "~/constants/theme";
import { IconButton } from "./icon-button";
import { KeepDrags } from "./keep-drags";
import { ProductionStrip } from "./production";
import { dismissTop, SheetHostIds } from "./sheets/registry";
import { Text } from "./text";

/** A longer title would not fit on one line of a small phone, so it is set smaller. */
const LONG_TITLE = 22;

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
        <Text
          role="heading"
          variant={title.length > LONG_TITLE ? "longTitle" : "title"}
          tone={tone}
          numberOfLines={3}
          className="flex-1 py-2 pr-3"
        >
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

/**
 * This is the inside of a sheet that holds a long list. Its height stays put while the list is filtered. The list takes
 * the drags, so a button closes the sheet.
 */
export function ListSheet({ children, actions, ...title }: SheetFrameProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="shrink" style={{ height: Math.max(height * 0.7, 560) }}>
      <SheetTitle
        {...title}
        actions={
          <>
            {actions}
            <IconButton icon="x" label={t("common.close")} onPress={() => dismissTop()} />
          </>
        }
      />
      <KeepDrags>{children}</KeepDrags>
    </View>
  );
}
