/** Each name is also a colour class: `bg-ground`, `text-muted`. `line` draws dividers and `wash` tints a strip. */
const light = {
  ground: "#ffffff",
  ink: "#000000",
  muted: "#555555",
  line: "#d4d4d4",
  wash: "#f4f4f4",
  accent: "#6d28d9",
  danger: "#c81e1e",
  ok: "#047a43",
  waiting: "#9a5b00",
};

export type Palette = typeof light;

const dark: Palette = {
  ground: "#000000",
  ink: "#ffffff",
  muted: "#aaaaaa",
  line: "#383838",
  wash: "#161616",
  accent: "#a78bfa",
  danger: "#ff6b6b",
  ok: "#34d399",
  waiting: "#fbbf24",
};

export const palettes = { light, dark };

/** A colour that text or an icon may take. */
export type Tone = Exclude<keyof Palette, "line" | "wash">;
