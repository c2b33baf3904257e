import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { SaveQuestion } from "~/files/save/request";
import { displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

interface SaveQuestionProps {
  question: SaveQuestion;
  path: RemotePath;
  /** The file is one of several uploads. */
  several?: boolean;
}

interface Answer {
  choice: "yes" | "no" | "review";
  forAll: boolean;
}

const kinds = {
  exists: "exists",
  changed: "changed",
  deleted: "deleted",
  readOnly: "readOnly",
  mayWidenAccess: "mayWidenAccess",
  readOnlyFolder: "inPlace",
  foreignOwner: "inPlace",
  unmovable: "inPlace",
} as const;

function SaveQuestionSheet({ question, path, several, close }: SaveQuestionProps & SheetProps<Answer>) {
  const { t } = useTranslation();
  const [forAll, setForAll] = useState(false);
  const kind = kinds[question];
  const choose = (choice: Answer["choice"]) => () => close({ choice, forAll });

  return (
    <Sheet title={t(`editor.ask.${kind}.title`)}>
      <Fields>
        <Text variant="label">{displayPath(path)}</Text>
        <Text tone="muted">{t(`editor.why.${question}`)}</Text>
        {kind === "inPlace" ? <Text tone="muted">{t("editor.ask.inPlace.help")}</Text> : null}
        {several ? <Checkbox label={t("editor.ask.forAll")} value={forAll} onChange={setForAll} /> : null}
        <Button
          kind={kind === "deleted" || kind === "inPlace" ? "primary" : "danger"}
          label={t(`editor.ask.${kind}.confirm`)}
          onPress={choose("yes")}
        />
        {kind === "changed" ? (
          <Button kind="secondary" label={t("editor.review.title")} onPress={choose("review")} />
        ) : null}
        <Button kind="secondary" label={t(several ? "editor.ask.skip" : "common.cancel")} onPress={choose("no")} />
      </Fields>
    </Sheet>
  );
}

export const showSaveQuestion = defineSheet<SaveQuestionProps, Answer>(SaveQuestionSheet, { isConfirmation: true });
