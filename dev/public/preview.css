:root {
  --backdrop: #e9e5f1;
  --surface: #ffffff;
  --text: #1c1a22;
  --muted-text: #5a5566;
  --outline: #d5cfe2;
  --accent: #6200ee;
  scrollbar-width: none;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #1b1920;
    --surface: #28252e;
    --text: #ece8f1;
    --muted-text: #b6b0c2;
    --outline: #494452;
    --accent: #bb86fc;
  }
}

body {
  margin: 0;
  background: var(--backdrop);
}

#root {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

/* A phone's scroll indicators take no width. */
#root * {
  scrollbar-width: none;
}

.desktop-preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.desktop-preview > * {
  flex: none;
  box-sizing: border-box;
  height: min(844px, 100dvh - 32px);
  border: 0;
  border-radius: 20px;
  box-shadow: 0 0 0 1px var(--outline);
}

.desktop-preview iframe {
  width: 390px;
}

.desktop-preview .dev-panel {
  width: 300px;
  overflow-y: auto;
}

.dev-panel,
.system-dialog {
  padding: 16px 20px;
  background: var(--surface);
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

:is(.dev-panel, .system-dialog) :is(button, select, input) {
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.dev-panel summary {
  font-weight: 600;
  cursor: pointer;
}

.dev-panel fieldset {
  display: grid;
  gap: 6px;
  margin: 16px 0 0;
  padding: 6px 0 0;
  border: 0;
}

.dev-panel legend,
.system-dialog dt {
  padding: 0;
  color: var(--muted-text);
  font-size: 12px;
  font-weight: 600;
}

.dev-panel label {
  display: grid;
  grid-template-columns: 1fr 124px;
  align-items: center;
}

.system-dialog {
  width: 300px;
  border: 0;
  border-radius: 16px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog form {
  display: grid;
  gap: 12px;
}

.system-dialog :is(h2, p, dl) {
  margin: 0;
}

.system-dialog h2 {
  font-size: 17px;
}

.system-dialog dd {
  margin: 0 0 8px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-dialog footer {
  display: flex;
  justify-content: end;
  gap: 8px;
}

.layout-frame {
  position: fixed;
  top: 0;
  right: 100%;
  width: 816px;
  border: 0;
  visibility: hidden;
}

/* A phone's multiline input grows with its text. */
#root textarea {
  field-sizing: content;
  resize: none;
}

/* The app's fields draw their own focus outline. */
#root :is(input:not([type='date']), textarea) {
  outline: none;
}
