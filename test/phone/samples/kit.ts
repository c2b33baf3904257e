import { showChoices } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { showTextPrompt } from "~/components/sheets/text-prompt";

const choices = (length) => Array.from({ length }, (_, value) => ({ value, label: `Choice ${value}`, icon: "key" }));

export const sheets = {
  choices: [3, 40].map((count) => () => [
    showChoices,
    { title: "Key", choices: choices(count), selected: { value: 1 } },
  ]),
  confirm: () => [showConfirm, { title: "Delete web-1?", message: "This is final.", confirm: "Delete" }],
  "text-prompt": () => [showTextPrompt, { title: "Password", label: "Password", secret: true, confirm: "Save" }],
};
