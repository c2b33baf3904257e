export interface Palette {
  background: string;
  foreground: string;
  /** The cursor, the selection and its handles. */
  accent: string;
  /** Black, red, green, yellow, blue, magenta, cyan and white, then the bright form of each. */
  ansi: string[];
}

function palette(background: string, foreground: string, accent: string, normal: string, bright: string): Palette {
  return { background, foreground, accent, ansi: `${normal} ${bright}`.split(" ") };
}

const SOLARIZED = [
  "#073642 #dc322f #859900 #b58900 #268bd2 #d33682 #2aa198 #eee8d5",
  "#586e75 #cb4b16 #586e75 #657b83 #839496 #6c71c4 #93a1a1 #fdf6e3",
] as const;

export const COLOR_SCHEMES = ["whelk", "solarized", "gruvbox", "dracula", "nord"] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

/** A scheme with no light form stays dark in the light theme. */
const SCHEMES: Record<ColorScheme, { name: string; dark: Palette; light?: Palette }> = {
  whelk: {
    name: "Whelk",
    dark: palette(
      "#000000",
      "#f2f2f2",
      "#a78bfa",
      "#000000 #ff6b6b #34d399 #fbbf24 #5b9cf8 #c79bff #3fd0e0 #d4d4d4",
      "#808080 #ff9494 #6ee7b7 #fde047 #93c5fd #dfc2ff #8be9f5 #ffffff",
    ),
    light: palette(
      "#ffffff",
      "#000000",
      "#6d28d9",
      "#000000 #c81e1e #0a8749 #a36a00 #1d5fd8 #9333ea #0b8296 #bdbdbd",
      "#666666 #dc2626 #047a43 #9a5b00 #2563eb #7e22ce #0e7490 #ffffff",
    ),
  },
  solarized: {
    name: "Solarized",
    dark: palette("#002b36", "#93a1a1", "#268bd2", ...SOLARIZED),
    light: palette("#fdf6e3", "#586e75", "#268bd2", ...SOLARIZED),
  },
  gruvbox: {
    name: "Gruvbox",
    dark: palette(
      "#282828",
      "#ebdbb2",
      "#fe8019",
      "#282828 #cc241d #98971a #d79921 #458588 #b16286 #689d6a #a89984",
      "#928374 #fb4934 #b8bb26 #fabd2f #83a598 #d3869b #8ec07c #ebdbb2",
    ),
    light: palette(
      "#fbf1c7",
      "#3c3836",
      "#af3a03",
      "#fbf1c7 #cc241d #98971a #d79921 #458588 #b16286 #689d6a #7c6f64",
      "#928374 #9d0006 #79740e #b57614 #076678 #8f3f71 #427b58 #3c3836",
    ),
  },
  dracula: {
    name: "Dracula",
    dark: palette(
      "#282a36",
      "#f8f8f2",
      "#bd93f9",
      "#21222c #ff5555 #50fa7b #f1fa8c #bd93f9 #ff79c6 #8be9fd #f8f8f2",
      "#6272a4 #ff6e6e #69ff94 #ffffa5 #d6acff #ff92df #a4ffff #ffffff",
    ),
  },
  nord: {
    name: "Nord",
    dark: palette(
      "#2e3440",
      "#d8dee9",
      "#88c0d0",
      "#3b4252 #bf616a #a3be8c #ebcb8b #81a1c1 #b48ead #88c0d0 #e5e9f0",
      "#4c566a #bf616a #a3be8c #ebcb8b #81a1c1 #b48ead #8fbcbb #eceff4",
    ),
  },
};

export function schemeName(scheme: ColorScheme): string {
  return SCHEMES[scheme].name;
}

export function paletteFor(scheme: ColorScheme, theme: "light" | "dark"): Palette {
  return SCHEMES[scheme][theme] ?? SCHEMES[scheme].dark;
}
