@import './fonts.css';
@import './early/early.css';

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

/* Turns while the app's code arrives, unless there is an early view to show. */
body:not(:has(#early)) #root:empty::before {
  content: '';
  width: 28px;
  height: 28px;
  margin: auto;
  border: 4px solid #8884;
  border-top-color: #888;
  border-radius: 50%;
  animation: turn 0.8s linear infinite;
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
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
