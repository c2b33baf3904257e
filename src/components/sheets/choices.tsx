import { Fragment, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceRow } from "../choice-row";
import { Divider } from "../divider";
import type { IconName } from "../icon";
import { SearchableList } from "../searchable-list";
import { ListSheet, Sheet } from "../sheet";
import { defineSheet, type SheetProps } from "./registry";

export interface Choice<Value> {
  value: Value;
  label: string;
  /** This is drawn after the label. */
  tag?: ReactNode;
  detail?: string;
  icon?: IconName;
  /** A filter says with this how many items it lets through. */
  count?: number;
  /** A line above this choice sets it and those that follow apart. */
  startsGroup?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

interface ChoicesProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  /** Makes the rows a radio group, with this one checked. */
  selected?: { value: Value };
  aboutHostIds?: readonly string[];
}

type Props = ChoicesProps<unknown> & SheetProps<Choice<unknown>>;

const MOST_WITHOUT_SEARCH = 16;

function renderChoice(choice: Choice<unknown>, { selected, close }: Props) {
  const checked = selected && selected.value === choice.value;
  return <ChoiceRow choice={choice} checked={checked} onPress={() => close(choice)} />;
}

function FewChoices(props: Props) {
  return (
    <Sheet title={props.title}>
      {props.choices.map((choice, index) => (
        <Fragment key={index}>
          {index > 0 && (choice.startsGroup ?? choice.destructive) ? (
            <View className="py-1">
              <Divider />
            </View>
          ) : null}
          {renderChoice(choice, props)}
        </Fragment>
      ))}
    </Sheet>
  );
}

function ManyChoices(props: Props) {
  const { t } = useTranslation();
  const entries = useMemo(() => [...props.choices.entries()], [props.choices]);
  return (
    <ListSheet title={props.title}>
      <SearchableList
        label={t("common.search")}
        items={entries}
        keyOf={([index]) => String(index)}
        textOf={([, { label, detail = "" }]) => `${label} ${detail}`}
        renderRow={([, choice]) => renderChoice(choice, props)}
      />
    </ListSheet>
  );
}

const showFew = defineSheet<ChoicesProps<unknown>, Choice<unknown>>(FewChoices);
const showMany = defineSheet<ChoicesProps<unknown>, Choice<unknown>>(ManyChoices, { draggable: false });

/** Resolves with the choice that was pressed. */
export function showChoices<Value>(props: ChoicesProps<Value>): Promise<Choice<Value> | undefined> {
  const show = props.choices.length > MOST_WITHOUT_SEARCH ? showMany : showFew;
  return show(props) as Promise<Choice<Value> | undefined>;
}

export interface Action extends Omit<Choice<unknown>, "value"> {
  icon: IconName;
  run: () => unknown;
}

/** Runs the action that was pressed, once the sheet has closed. */
export async function showActions(
  title: string,
  actions: readonly Action[],
  aboutHostIds?: readonly string[],
): Promise<void> {
  const choices = actions.map((action) => ({ ...action, value: action.run }));
  const choice = await showChoices({ title, choices, aboutHostIds });
  await choice?.value();
}
