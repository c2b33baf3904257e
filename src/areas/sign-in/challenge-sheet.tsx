import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { TextField } from "~/components/text-field";
import type { Question } from "~/connections/prompts";
import { inertText } from "~/terminal/text";
import { LinkButtons } from "./link-buttons";
import { SignInSheet } from "./sign-in-sheet";
import { useAnswer } from "./use-answer";

function SignInChallenge({
  name,
  instruction,
  questions,
  close,
  ...context
}: Question<"challenge"> & SheetProps<string[]>) {
  const { t } = useTranslation();
  const [responses, setResponses] = useState(questions.map(() => ""));
  const inputs = useRef<(TextInput | null)[]>([]);
  const intro = inertText(`${name}\n${instruction}`, "\n").trim();
  const { submit, error, sendEmptyButton } = useAnswer(!responses.some(Boolean), () => close(responses));

  return (
    <SignInSheet {...context} onSubmit={submit} onCancel={close}>
      <Fields>
        {intro ? <CodeBlock>{intro}</CodeBlock> : null}
        <LinkButtons text={[intro, ...questions.map(({ text }) => text)].join("\n")} />
        {questions.map(({ text, echo }, index) => (
          <TextField
            key={index}
            ref={(input) => void (inputs.current[index] = input)}
            label={inertText(text, "\n").trim() || t("session.signIn.response")}
            error={index === 0 ? error : undefined}
            secret={!echo}
            autoFocus={index === 0}
            submitBehavior="submit"
            value={responses[index]}
            onChangeText={(response) => setResponses(responses.map((old, at) => (at === index ? response : old)))}
            onSubmitEditing={() => (index + 1 < questions.length ? inputs.current[index + 1]?.focus() : submit())}
          />
        ))}
        {sendEmptyButton}
      </Fields>
    </SignInSheet>
  );
}

export const showSignInChallenge = defineSheet<Question<"challenge">, string[]>(SignInChallenge);
