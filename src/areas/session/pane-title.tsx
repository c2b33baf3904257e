import { useTranslation } from "react-i18next";
import { Icon } from "~/components/icon";
import { ProductionTag } from "~/components/production";
import { viewIcons } from "~/components/session-looks";
import { showChoices } from "~/components/sheets/choices";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useCore } from "~/hooks/use-core";
import { useIsProduction } from "~/hooks/use-production";
import { type Pane, paneViews } from "~/session/workspace";

interface PaneTitleProps {
  pane: Pane;
  focused: boolean;
  onFocus: () => void;
}

/** Names one pane of a split, marks the one that has the keyboard, and chooses what it shows. */
export function PaneTitle({ pane, focused, onFocus }: PaneTitleProps) {
  const { t } = useTranslation();
  const { sessions, workspace } = useCore();
  const nameOf = ({ session, view }: Pane) => `${session.title} · ${t(`session.views.${view}`)}`;
  const isProduction = useIsProduction(pane.session.host.id);
  const tone = focused ? "accent" : "muted";

  const choose = async () => {
    onFocus();
    const panes = sessions.all().flatMap((session) => paneViews.map((view) => ({ session, view })));
    const choice = await showChoices({
      title: t("session.layout.choose"),
      choices: panes.map((value) => ({ value, icon: viewIcons[value.view], label: nameOf(value) })),
    });
    if (choice) workspace.show(choice.value.session, choice.value.view);
  };

  return (
    <Touchable onPress={() => void choose()} className="min-h-11 flex-row items-center gap-2 bg-wash px-4">
      <Icon name={viewIcons[pane.view]} tone={tone} size={16} />
      <Text variant={focused ? "label" : "body"} tone={tone} numberOfLines={1} className="shrink">
        {nameOf(pane)}
      </Text>
      {isProduction ? <ProductionTag /> : null}
      <Icon name="chevron-down" tone={tone} size={16} />
    </Touchable>
  );
}
