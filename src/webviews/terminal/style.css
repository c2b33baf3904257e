@import "@xterm/xterm/css/xterm.css";

@font-face {
  font-family: "JetBrains Mono";
  src: url("../../../assets/fonts/terminal/JetBrainsMonoNL-Regular.woff2");
}
@font-face {
  font-family: "JetBrains Mono";
  font-weight: bold;
  src: url("../../../assets/fonts/terminal/JetBrainsMonoNL-Bold.woff2");
}
@font-face {
  font-family: "Hack";
  src: url("../../../assets/fonts/terminal/Hack-Regular.woff2");
}
@font-face {
  font-family: "Hack";
  font-weight: bold;
  src: url("../../../assets/fonts/terminal/Hack-Bold.woff2");
}
@font-face {
  font-family: NerdFontSymbols;
  src: url("../../../assets/fonts/terminal/NerdFontSymbols.woff2");
  unicode-range: U+23FB-23FE, U+2B58, U+E000-F533, U+F0001-F1AF0;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: none;
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: clip;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#terminal,
#history {
  position: absolute;
  inset: 2px 4px;
}

body:not(.in-history) #history,
.in-history #terminal,
.in-history #prediction {
  visibility: hidden;
}

/* A hidden field would lose the keyboard. */
#terminal .xterm-helper-textarea {
  visibility: visible;
}

/* For inverse text, the contrast floor compares the foreground colour with itself, and "rescues" it to a dim grey. */
.xterm-bg-257[style*="color"] {
  color: var(--background) !important;
}

.xterm .scrollbar.vertical {
  right: -4px !important;
}

.xterm .scrollbar.vertical,
.xterm .scrollbar.vertical > .slider {
  width: 4px !important;
}

.xterm .xterm-viewport {
  overflow: hidden;
  background: none;
}

/* Rows are replaced as they are drawn, and a touch that began on a removed element goes unheard. */
.xterm-rows,
.xterm-selection,
.xterm-decoration-container {
  pointer-events: none;
}

.xterm .xterm-helper-textarea {
  /* iOS draws its caret whatever the opacity, and zooms in on smaller text. */
  caret-color: transparent;
  font-size: 16px;
  user-select: text;
  /* Where spaces collapse, WebKit types in front of the field's padding. */
  white-space: pre;
  /* So does Chromium in a field of no size, which this is until the cursor first moves. */
  min-width: 4px;
  min-height: 4px;
}

#prediction > span {
  position: absolute;
  pointer-events: none;
  white-space: pre;
  background: linear-gradient(var(--cell-background), var(--cell-background)) var(--background);
}

#prediction > .unconfirmed::after {
  content: "";
  position: absolute;
  inset: auto 0 1px;
  border-top: 1px solid var(--accent);
}

#prediction > .cursor-block {
  color: var(--background);
  background: var(--accent);
}

#prediction > .cursor-bar {
  box-shadow: 1px 0 var(--accent) inset;
}

#prediction > .cursor-underline {
  box-shadow: 0 -1px var(--accent) inset;
}

.handle {
  position: absolute;
  z-index: 20;
  width: 44px;
  height: 44px;
}

.handle::after {
  content: "";
  position: absolute;
  width: 20px;
  height: 20px;
  background: var(--accent);
}

.handle.leans-left {
  margin-left: -32px;
}

.handle.leans-left::after {
  right: 12px;
  border-radius: 50% 0 50% 50%;
}

.handle:not(.leans-left) {
  margin-left: -12px;
}

.handle:not(.leans-left)::after {
  left: 12px;
  border-radius: 0 50% 50% 50%;
}
