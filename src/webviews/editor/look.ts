import { HighlightStyle, syntaxHighlighting } from "@codemirror/language";
import type { Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { tags } from "@lezer/highlight";
import type { EditorLook } from "~/files/text/protocol";
import { wrapping } from "./wrapping";

export const highlighting = syntaxHighlighting(
  HighlightStyle.define([
    { tag: [tags.comment, tags.meta], color: "var(--muted)", fontStyle: "italic" },
    {
      tag: [
        tags.keyword,
        tags.atom,
        tags.propertyName,
        tags.tagName,
        tags.definition(tags.variableName),
        tags.standard(tags.variableName),
      ],
      color: "var(--accent)",
    },
    { tag: [tags.string, tags.quote, tags.inserted], color: "var(--ok)" },
    { tag: [tags.number, tags.bool, tags.attributeName, tags.heading], color: "var(--waiting)" },
    { tag: [tags.deleted, tags.invalid], color: "var(--danger)" },
  ]),
);

/** Sets the stylesheet's variables, and returns the rest of the look as an extension. */
export function applyLook({ palette, dark, fontSize, wrap, label }: EditorLook): Extension {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(palette)) style.setProperty(`--${name}`, color);
  style.colorScheme = dark ? "dark" : "light";
  style.fontSize = `${fontSize}px`;
  return [
    EditorView.darkTheme.of(dark),
    EditorView.contentAttributes.of({ "aria-label": label, tabindex: "0" }),
    wrap ? wrapping : [],
  ];
}
