:root {
  color-scheme: light dark;
  --background: #f6f8f5;
  --muted: #eaefe8;
  --text: #14231b;
  --muted-text: #56645c;
  --border: #d8dfd6;
  --primary: #1b7343;
  --on-primary: #ffffff;
  --primary-soft: #dff0e4;
  --danger: #b92626;
  --warning: #855300;
  --warning-soft: #fcf0d4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #07100c;
    --muted: #18271f;
    --text: #f2f7f3;
    --muted-text: #a3b2a8;
    --border: #27382e;
    --primary: #66d493;
    --on-primary: #06210f;
    --primary-soft: #13321f;
    --danger: #ff958c;
    --warning: #f2c164;
    --warning-soft: #33270c;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px 20px 40px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 32px;
  font-size: 1.125rem;
  font-weight: 700;
}

header svg {
  width: 44px;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.5rem;
  line-height: 1.25;
}

p {
  margin: 0 0 16px;
  color: var(--muted-text);
}

.account {
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.9375rem;
}

#password,
button {
  width: 100%;
  font: inherit;
}

#password {
  min-height: 56px;
  padding: 12px 18px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--muted);
  color: inherit;
}

#password[aria-invalid] {
  border-color: var(--danger);
}

#error {
  margin: 8px 0 0;
  color: var(--danger);
}

.toggle {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin: 4px 0 12px;
}

.toggle input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

button {
  min-height: 54px;
  padding: 12px 24px;
  border: 0;
  border-radius: 27px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  margin-top: 28px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
}

.secondary button {
  background: var(--primary-soft);
  color: var(--primary);
}

.result {
  padding-top: 12vh;
  text-align: center;
}

.result svg {
  width: 80px;
  margin-bottom: 16px;
  padding: 22px;
  border-radius: 28px;
  background: var(--warning-soft);
  fill: none;
  stroke: var(--warning);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.result .success {
  background: var(--primary-soft);
  stroke: var(--primary);
}
