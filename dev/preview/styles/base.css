.preview {
  --page: #e8dfcb;
  --surface: #fffdf7;
  --control: #efe6d1;
  --text: #1e2138;
  --muted: #5c5a6b;
  --outline: #847c6c;
  --accent: #4459be;
  --on-accent: #fff;
  display: flex;
  height: 100%;
  background: var(--page);
  color: var(--text);
  font-size: 14px;
}

.preview[data-theme='dark'] {
  --page: #23273b;
  --surface: #181b2a;
  --control: #2b3049;
  --text: #f6f0e1;
  --muted: #afb4cc;
  --outline: #7a81a1;
  --accent: #a9b7ff;
  --on-accent: #141b4b;
  color-scheme: dark;
}

/* The rules on elements stop at the app's roots, which react-native-web styles. */
:where(.system, .panel) :where(button, select, input) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:where(.system, .panel) :where(h1, h2, p) {
  margin: 0;
}

:where(.system, .panel) button:active {
  opacity: 0.7;
}

:where(.system, .panel) button:disabled {
  opacity: 0.45;
  cursor: default;
}

.icon {
  font: 1.3em / 1 MaterialDesignIcons;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
  cursor: pointer;
}

.switch input {
  flex: none;
  width: 2.8em;
  height: 1.6em;
  border-radius: 1em;
  appearance: none;
  background: var(--outline)
    radial-gradient(circle, var(--surface) 0.55em, transparent 0.6em) 0 / 1.6em
    no-repeat;
  transition: background 150ms;
}

.switch input:checked {
  background-color: var(--accent);
  background-position: 100%;
}
