/* The app's design tokens and shared parts, for the pages in src/web. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f7f6f3;
  --surface: #ffffff;
  --surface-muted: #eeece7;
  --border: #e2dfd8;
  --border-strong: #cfc9be;
  --text: #1c1b19;
  --text-secondary: #66625b;
  --primary: #c8401a;
  --on-primary: #ffffff;
  --primary-container: #fcebe4;
  --on-primary-container: #a8320f;
  --dimension: #1d5fd1;
  --dimension-container: #e8f0fd;
  --success: #1f7a4d;
  --success-container: #e4f3ea;
  --warning: #8a5a00;
  --warning-container: #fdf1d6;
  --error: #b3261e;
  --error-container: #fce9e7;
  --scene: #efe9e0;
  --radius-control: 14px;
  --radius-card: 18px;
  --control-height: 52px;
  --min-touch-size: 44px;
  --font-display: 'Bricolage Grotesque', Inter, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141312;
    --surface: #1f1e1c;
    --surface-muted: #2b2927;
    --border: #383532;
    --border-strong: #57534d;
    --text: #f4f2ee;
    --text-secondary: #a9a49b;
    --primary: #ff7f52;
    --on-primary: #1c1b19;
    --primary-container: #43200f;
    --on-primary-container: #ffb59a;
    --dimension: #82b1ff;
    --dimension-container: #16294a;
    --success: #6fd39d;
    --success-container: #12301f;
    --warning: #f2c25c;
    --warning-container: #372a0b;
    --error: #ff9c93;
    --error-container: #421713;
    --scene: #24211e;
  }
}

/* Text */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
}

h1 {
  font: 700 32px/36px var(--font-display);
}

@media (width < 720px) {
  h1 {
    font-size: 27px;
    line-height: 32px;
  }
}

h2 {
  font: 700 22px/27px var(--font-display);
}

h3 {
  font-size: 17px;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

main > h1 + .secondary {
  margin-top: -8px;
}

.caption {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

/* On a line of its own, an address breaks only when it is wider than the page. */
.email-address {
  display: block;
  color: var(--text);
}

.bullets {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.bullets ::marker {
  color: var(--primary);
}

/* Layout */

.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 16px;
}

.page-narrow {
  max-width: 512px;
}

.page-article {
  max-width: 712px;
}

.page-wide {
  max-width: 1200px;
}

.page-header,
.page-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 24px;
}

.page-header {
  justify-content: space-between;
}

.page-footer {
  margin-top: auto;
  border-top: 1px solid var(--border);
  font-size: 13px;
}

.page-footer a,
.wordmark {
  display: inline-flex;
  align-items: center;
  min-height: var(--min-touch-size);
  color: var(--text-secondary);
  text-decoration: none;
}

.page-footer a {
  margin-inline: -4px;
  padding-inline: 4px;
}

.wordmark {
  gap: 10px;
  color: var(--text);
  font: 700 22px/27px var(--font-display);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack-tight {
  gap: 8px;
}

.stack-loose {
  gap: 28px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row-spread {
  justify-content: space-between;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}

.empty-state {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 12px;
  padding: 64px 24px;
  overflow-wrap: anywhere;
  text-align: center;
  text-wrap: balance;
}

.empty-state ~ .caption {
  text-align: center;
}

.empty-state > .icon {
  width: 64px;
  height: 64px;
  padding: 18px;
  border-radius: var(--radius-card);
  background: var(--primary-container);
  color: var(--on-primary-container);
}

/* Notices */

.notice {
  padding: 14px 16px;
  border-radius: var(--radius-control);
}

.notice-with-icon {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 10px;
}

.notice-with-icon .icon {
  height: 22px;
}

.tone-neutral {
  background: var(--surface-muted);
  color: var(--text);
}

.tone-success {
  background: var(--success-container);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tone-error {
  background: var(--error-container);
  color: var(--error);
}

/* Forms */

.field-label {
  font-size: 14px;
  font-weight: 600;
}

.field-error {
  color: var(--error);
  font-size: 13px;
  line-height: 18px;
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 14px 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* Below 16px, iOS zooms the page when the field takes focus. */
  font-size: 16px;
}

.input[autocomplete='one-time-code' i] {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 6px;
}

.input:focus-visible {
  outline-offset: -1px;
}

/* The accent color would be mistaken for an error. */
.input:not([aria-invalid='true']) {
  outline-color: var(--text);
}

.input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--control-height);
  padding: 0 20px;
  border: 0;
  border-radius: var(--radius-control);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.75;
}

.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button-secondary {
  background: var(--surface-muted);
  color: var(--text);
}

.button-destructive {
  background: var(--error);
  color: var(--on-primary);
}

.button-text {
  min-height: var(--min-touch-size);
  padding: 0;
  background: none;
  color: var(--primary);
}
