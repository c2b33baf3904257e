@font-face {
  font-family: "JetBrains Mono";
  src: url("../../../assets/fonts/terminal/JetBrainsMonoNL-Regular.woff2");
}

html {
  background: var(--ground);
  color: var(--ink);
  -webkit-text-size-adjust: none;
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

/* `:root` lifts these over CodeMirror's own theme. */
:root .cm-editor {
  height: 100%;
  outline: none;

  .cm-scroller {
    font-family: "JetBrains Mono", monospace;
    line-height: 1.5;
    overscroll-behavior: contain;
  }

  .cm-content {
    padding-bottom: 3em;
    caret-color: var(--accent);
  }

  /* The first row of a line is pulled back by the indentation that its further rows keep. */
  .cm-line {
    padding-left: calc(var(--margin, 6px) + var(--indent, 0ch));
    text-indent: calc(-1 * var(--indent, 0ch));
  }

  ::selection {
    background: color-mix(in srgb, var(--accent) 30%, transparent);
  }

  .cm-gutters {
    border-right: 1px solid var(--line);
    background: var(--ground);
    color: var(--muted);
  }

  .cm-lineNumbers .cm-gutterElement {
    padding: 0 6px 0 10px;
  }

  .cm-activeLineGutter {
    background: var(--wash);
    color: var(--ink);
  }

  .cm-specialChar {
    color: var(--waiting);
  }

  .cm-searchMatch {
    background: color-mix(in srgb, var(--waiting) 25%, transparent);
  }

  .cm-searchMatch-selected,
  .cm-searchMatch-selected * {
    background: var(--accent);
    color: var(--ground);
  }

  .cm-panels {
    display: none;
  }
}

/* The diff lies over the editor, which comes before it and is as high. */
:root .cm-editor.diff {
  top: -100%;
  background: var(--ground);

  .cm-line {
    --margin: 2.5ch;
    position: relative;
  }

  .diff-removed {
    --change: var(--danger);
    --sign: "−";
  }

  .diff-added {
    --change: var(--ok);
    --sign: "+";
  }

  .diff-removed,
  .diff-added {
    background: color-mix(in srgb, var(--change) 14%, transparent);

    &::before {
      content: var(--sign);
      position: absolute;
      left: 0.75ch;
      text-indent: 0;
    }
  }

  .diff-word {
    border-radius: 2px;
    background: color-mix(in srgb, var(--change) 28%, transparent);
  }

  .diff-fold {
    display: block;
    width: 100%;
    min-height: 44px;
    margin: 0;
    padding: 0 2.5ch;
    border: 0;
    border-radius: 0;
    background: var(--wash);
    color: var(--accent);
    font: inherit;
    text-align: left;

    &:active {
      opacity: 0.6;
    }
  }
}
