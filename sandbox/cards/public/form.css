:root {
  color-scheme: dark;
  --accent: #ffc107;
  --danger: #ff4444;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #000;
  color: #ccc;
  font:
    500 0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
}
main {
  display: grid;
  gap: 12px;
  max-width: 520px;
  margin: auto;
  padding: 20px;
}
h1 {
  color: #fff;
  font-size: 1.125rem;
}
.test-cards,
form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}
form {
  margin-top: 8px;
}
form > :not(.expiry, .cvc) {
  grid-column: 1 / -1;
}
.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
input,
button {
  min-height: 50px;
  border: 1px solid #333;
  border-radius: 10px;
  font: inherit;
}
input {
  width: 100%;
  padding: 0 16px;
  background: #111;
  color: #fff;
  font-size: 1rem;
}
input::placeholder {
  color: #aaa;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
button {
  border-color: var(--accent);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
form button {
  margin-top: 4px;
  background: var(--accent);
  color: #000;
  font-size: 1rem;
}
.test-cards button {
  display: grid;
  align-content: space-between;
  gap: 16px;
  padding: 12px;
  border-radius: 12px;
  background: #04223a;
  color: #fff;
  text-align: left;
}
.test-cards small {
  color: var(--accent);
  font-size: 1rem;
}
.error {
  color: var(--danger);
}
