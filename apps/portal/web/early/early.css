/* The early view's layer, and react-native-web's base styles for the elements in it. */
:root {
  --safe-top: env(safe-area-inset-top);
  --safe-right: env(safe-area-inset-right);
  --safe-bottom: env(safe-area-inset-bottom);
  --safe-left: env(safe-area-inset-left);
}

#early {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

.view,
.text,
.input {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
}

.view {
  position: relative;
  z-index: 0;
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

.text {
  position: relative;
  display: inline;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.line,
.lines {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

.line {
  white-space: nowrap;
  overflow-wrap: normal;
}

.lines {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

.press {
  cursor: pointer;
  touch-action: manipulation;
}

.press:active {
  opacity: 0.7;
}

.scroll {
  flex: 1 1 auto;
  overflow: hidden auto;
}

.image {
  overflow: hidden;
}

.image > img {
  width: 100%;
  height: 100%;
}

.spinner {
  border-color: #8884;
  border-top-color: currentColor;
  border-radius: 50%;
  animation: turn 0.75s linear infinite;
}
