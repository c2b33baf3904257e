import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { usePalette } from "~/hooks/use-theme";

export interface InputProps extends Omit<TextInputProps, "className"> {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined text box. It never corrects or capitalises. */
export function Input({ invalid, leading, trailing, multiline, onFocus, onBlur, ...props }: InputProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = invalid ? "border-danger" : focused ? "border-accent" : "border-ink";

  return (
    <View className={`flex-row items-center rounded-lg border-2 ${border}`}>
      {leading}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        multiline={multiline}
        textAlignVertical={multiline ? "top" : "center"}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        className={`min-w-0 flex-1 px-3 py-2 font-regular text-[16px] text-ink outline-none web:placeholder-shown:text-ink ${multiline ? "max-h-64 min-h-36" : "min-h-11"}`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing ? <View className="-my-0.5">{trailing}</View> : null}
    </View>
  );
}
