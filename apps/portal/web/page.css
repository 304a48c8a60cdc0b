@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

#saved-view {
  position: fixed;
  inset: 0;
  display: flex;
}

:where(:focus-visible) {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

[data-glyph] {
  flex: none;
  width: 1em;
  height: 1em;
  font-family: Feather;
  line-height: 1;
}

[data-glyph]::before {
  content: attr(data-glyph);
  position: relative;
  top: 0.05em;
}

/* Focusing a control while the sheet slides in would scroll a box that is only `hidden`. */
[data-testid='sheet'] > div {
  overflow: clip !important;
}
