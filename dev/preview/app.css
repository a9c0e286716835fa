@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
body {
  background: #faf8f5;
  -webkit-font-smoothing: antialiased;
  user-select: none;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

/* See applyFontScale.ts. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.date-picker {
  display: grid;
  height: 100%;
  place-items: center;
  background: #0006;
}
.date-picker form {
  display: grid;
  grid-template-columns: 130px 130px;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
  background: white;
}
.date-picker form > * {
  height: 44px;
  padding: 0 12px;
  border: 1px solid #ddd4c9;
  border-radius: 12px;
  background: white;
  font: 15px Inter-Medium;
}
.date-picker input {
  grid-column: span 2;
}
.date-picker [type='submit'] {
  background: #1d1f23;
  color: white;
}
