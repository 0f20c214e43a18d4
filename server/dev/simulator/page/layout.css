:root {
  color-scheme: light dark;
  --background: light-dark(#f8faff, #0d0f14);
  --surface: light-dark(#ffffff, #161a24);
  --fill: light-dark(#eef2f8, #232a3b);
  --foreground: light-dark(#0d0f14, #f0f4ff);
  --muted: light-dark(#636976, #8b95a8);
  --border: light-dark(#e2e8f0, #1e2535);
  --input-border: light-dark(#7793b9, #526590);
  --primary: light-dark(#0057ff, #216cff);
  --primary-text: light-dark(#0055fa, #4d8aff);
  --success: #007b5d;
  --success-text: light-dark(#007b5d, #00e5a8);
  --danger: #ed0d00;
  --danger-text: light-dark(#d10b00, #ff453a);
  --warning-tint: light-dark(#fff2e0, #2a2319);
  --on-primary: #ffffff;
  --bezel: light-dark(#0d0f14, #2b3347);
  --device-height: clamp(640px, calc(100vh - 150px), 740px);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 1180px;
  margin: 0 auto;
  padding: 20px 16px;
  background: var(--background);
  color: var(--foreground);
  font:
    15px/1.4 -apple-system,
    "Segoe UI",
    Roboto,
    Arial,
    sans-serif;
}

h1 {
  font-size: 28px;
  letter-spacing: -0.5px;
}

h2 {
  font-size: 17px;
  font-weight: 600;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button:disabled {
  cursor: default;
  opacity: 0.4;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 1px;
}

::placeholder,
.muted {
  color: var(--muted);
}

.error {
  color: var(--danger-text);
  font-size: 13px;
}

.eyebrow {
  color: var(--primary-text);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.page-header,
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px 24px;
}

.page-header {
  align-items: end;
  margin-bottom: 20px;
}

.field {
  display: grid;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}

.field input,
.field select {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  font-size: 15px;
  font-weight: 400;
}

.notice {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-tint);
}

.pill {
  min-height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  background: var(--fill);
  font-size: 13px;
  font-weight: 600;
}

.empty {
  margin: auto;
  padding: 24px;
  color: var(--muted);
  text-align: center;
}

.mailbox {
  display: flex;
  flex-direction: column;
  height: var(--device-height);
  padding: 20px 20px 0;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

#mail {
  display: flex;
  flex: 1;
  flex-direction: column;
  margin-top: 12px;
  overflow-y: auto;
}

#mail article {
  padding: 12px 0;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}

#mail h3 {
  font-size: 15px;
  font-weight: 600;
}

#mail article p {
  font-size: 13px;
  white-space: pre-wrap;
}

#mail .mail-body {
  margin-top: 6px;
}
