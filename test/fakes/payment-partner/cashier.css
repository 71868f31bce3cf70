:root {
  color-scheme: light dark;
  --page: #f3f6f8;
  --surface: #fff;
  --inset: #eef2f5;
  --text: #13222b;
  --secondary: #52636e;
  --accent: #0b6e75;
  --error: #b42318;
  --error-tint: #fde9e7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1418;
    --surface: #16232a;
    --inset: #21323b;
    --text: #eef4f6;
    --secondary: #9fb2bc;
    --accent: #5fd4cf;
    --error: #fda29b;
    --error-tint: #3b1a18;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: auto;
  padding: 16px 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--accent);
}
header span {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 12px;
}
h1 {
  margin-top: 8px;
  font-size: 24px;
}
h2 {
  margin-top: 8px;
  font-size: 15px;
}
p,
dt,
label {
  color: var(--secondary);
  font-size: 14px;
}
form {
  display: grid;
  gap: 16px;
}
input {
  width: 100%;
  min-height: 32px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font:
    600 18px system-ui,
    sans-serif;
}
button {
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--page);
  font:
    600 17px system-ui,
    sans-serif;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
nav {
  display: flex;
  justify-content: space-around;
}
a {
  padding: 12px;
  color: var(--accent);
  font-size: 15px;
  text-decoration: none;
}
.card {
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
}
.error {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--error-tint);
  color: var(--error);
}
.hero {
  padding: 20px;
  border-radius: 18px;
  background: linear-gradient(135deg, #0d7f83, #0a4a5c);
  color: #fff;
}
.hero p {
  color: #e3f6f5;
}
.hero strong {
  font-size: 40px;
}
.hero small {
  margin-right: 2px;
  font-size: 22px;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 14px;
  align-items: baseline;
}
dd {
  text-align: right;
}
.fields {
  display: grid;
  gap: 10px;
}
.fields label {
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--inset);
}
.fields label:focus-within,
li input:focus {
  outline: 2px solid var(--accent);
}
.code {
  text-align: center;
}
.code div {
  display: flex;
  height: 96px;
  margin-bottom: 8px;
  padding: 10px;
  border-radius: 8px;
  background: #fff;
}
.code i {
  background: #13222b;
}
.segments {
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 4px;
  padding: 4px;
  border-radius: 16px;
  background: var(--surface);
}
.segments button,
li button {
  min-height: 44px;
  border-radius: 12px;
  font-size: 15px;
}
.segments [aria-pressed='false'] {
  background: none;
  color: var(--secondary);
}
ul.card {
  padding-block: 4px;
}
li {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}
li + li {
  border-top: 1px solid var(--inset);
}
li p {
  font-size: 13px;
}
li form {
  grid-template-columns: 76px 56px;
  gap: 6px;
}
li input {
  padding: 0 8px;
  border-radius: 12px;
  background: var(--inset);
  font-size: 16px;
  text-align: right;
}
li button {
  background: var(--inset);
  color: var(--accent);
}
