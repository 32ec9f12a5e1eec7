/* The app's chrome, action and onAction colours. */
:root {
  --backdrop: #e6e0e9;
  --ink: #210f47;
  --on-ink: #fff;
  color-scheme: light;
}
:root.dark {
  --backdrop: #2b2147;
  --ink: #d9ccf5;
  --on-ink: #210f47;
}
body {
  margin: 0;
  background: var(--backdrop);
  color: var(--ink);
  font:
    600 0.875rem system-ui,
    sans-serif;
}
#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  /* A pinch redraws the page sharply, where the browser's own would only magnify it. */
  touch-action: pan-x pan-y;
}
#pages .pdfViewer {
  padding: 8px 0 64px;
}
#opening {
  margin: 45vh 16px 0;
  text-align: center;
}
#tools:not([hidden]) {
  position: fixed;
  bottom: 16px;
  left: 50%;
  z-index: 10;
  display: flex;
  align-items: center;
  transform: translateX(-50%);
  border-radius: 999px;
  background: var(--ink);
  color: var(--on-ink);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
#tools button {
  width: 52px;
  height: 44px;
  border: 0;
  border-radius: 999px;
  background: none;
  color: inherit;
  font-size: 22px;
  touch-action: manipulation;
  cursor: pointer;
}
#tools button:is(:active, :disabled) {
  opacity: 0.45;
}
