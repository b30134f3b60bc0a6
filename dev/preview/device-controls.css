/* Collapsed, it fits inside the app's 16-point screen margin. */
.device-controls {
  position: fixed;
  bottom: 96px;
  right: 0;
  z-index: 1;
  color-scheme: light dark;
  color: CanvasText;
  background: Canvas;
  border: 1px solid GrayText;
  border-radius: 6px 0 0 6px;
  font:
    13px system-ui,
    sans-serif;
}

.device-controls summary {
  cursor: pointer;
}

.device-controls:not([open]) summary {
  padding: 8px 0;
  font-size: 10px;
  line-height: 12px;
  list-style: none;
  writing-mode: vertical-rl;
}

.device-controls[open] {
  width: 240px;
  padding: 12px;
}

.device-controls fieldset {
  display: grid;
  gap: 6px;
  margin-top: 8px;
}

/* Keeps it out of phone-sized screenshots. */
@media (max-width: 500px) {
  .device-controls:not([open], :hover, :focus-within) {
    opacity: 0;
  }
}
