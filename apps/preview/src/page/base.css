*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

:root {
  color-scheme: light dark;
}

body {
  background: light-dark(#eef3f4, #10101f);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

button,
textarea,
fieldset {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  min-height: 44px;
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.glyph {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.unseen {
  position: absolute;
  clip-path: inset(50%);
}

@media (prefers-reduced-motion) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
