import { Fragment, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Icon } from "~/components/icon";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { displayPath, pathNames } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

/** The folders along an absolute path. When they do not fit, it keeps the last in view. */
export function Breadcrumb({ path, onPress }: { path: RemotePath; onPress: (folder: RemotePath) => void }) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  const names = pathNames(path);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="navigation"
      aria-label={t("files.path")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="items-center"
      onLayout={showEnd}
      onContentSizeChange={showEnd}
    >
      {["/", ...names].map((name, depth) => (
        <Fragment key={depth}>
          {depth > 0 ? <Icon name="chevron-right" tone="muted" size={14} /> : null}
          <Touchable
            aria-label={depth === 0 ? t("files.rootFolder") : undefined}
            className="min-h-12 min-w-11 items-center justify-center px-1"
            onPress={() => onPress(`/${names.slice(0, depth).join("/")}`)}
          >
            <Text variant={depth === names.length ? "label" : "body"} tone={depth === names.length ? "ink" : "muted"}>
              {displayPath(name)}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}
