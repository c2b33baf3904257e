import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Tone } from "~/constants/theme";

const variants = {
  title: "font-regular text-2xl",
  longTitle: "font-regular text-xl",
  header: "font-strong text-xl",
  strong: "font-strong text-base",
  input: "font-regular text-base",
  label: "font-strong text-sm",
  body: "font-regular text-sm",
  detail: "font-regular text-xs",
};

const tones: Record<Tone, string> = {
  ink: "text-ink",
  ground: "text-ground",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  ok: "text-ok",
  waiting: "text-waiting",
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({ variant = "body", tone, className = "", ...props }: TextProps) {
  const color = tones[tone ?? (variant === "detail" ? "muted" : "ink")];
  // React Native reads `aria-live` on a View, but not on a Text.
  const live = props["aria-live"] === "polite" ? "polite" : undefined;
  return (
    <NativeText accessibilityLiveRegion={live} className={`${variants[variant]} ${color} ${className}`} {...props} />
  );
}
