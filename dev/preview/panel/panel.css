@import '../base.css';

* {
  box-sizing: border-box;
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

.preview {
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 24px 32px;
  background: radial-gradient(circle at 20% 0, #1c2b4b, #0e1118 60%);
  color: #fff;
  font:
    14px/1.45 Inter-Regular,
    sans-serif;
}

.phone {
  box-sizing: content-box;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 52px);
  padding: 16px 0;
  overflow: hidden;
  border: 10px solid #050505;
  border-radius: 44px;
  background: #1a1a1a;
  box-shadow:
    0 0 0 1px #444,
    0 24px 60px #0009;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  flex: 0 1 860px;
  grid-template: auto auto minmax(0, 1fr) / minmax(0, 4fr) minmax(0, 3fr);
  gap: 16px;
}

.panel header,
[role='tablist'] {
  grid-column: 1 / -1;
}

[role='tabpanel'],
.pinned {
  overflow-y: auto;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel header img {
  width: 44px;
}

h1 {
  font: 20px Inter-Bold;
}

h2 {
  color: #f0c27b;
  font: 12px Inter-SemiBold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

p {
  color: #aab3c5;
  font-size: 13px;
}

strong {
  font: 14px Inter-SemiBold;
}

section {
  display: grid;
  gap: 10px;
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid #ffffff14;
  border-radius: 16px;
  background: #ffffff0a;
}

li {
  padding: 8px 0;
  border-top: 1px solid #ffffff14;
  list-style: none;
}

li .buttons {
  margin-top: 6px;
}

.messages {
  max-height: 260px;
  overflow-y: auto;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  color: #aab3c5;
}

label {
  display: grid;
  gap: 4px;
}

input,
select,
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #ffffff17;
  color: #fff;
  font: 13px Inter-Medium;
  cursor: pointer;
}

input {
  cursor: text;
}

option {
  color: initial;
}

button:hover {
  filter: brightness(1.25);
}

button:active {
  opacity: 0.6;
}

button[aria-pressed='true'],
button[aria-selected='true'] {
  background: #81b0ff;
  color: #10192b;
}

button.value {
  padding: 4px 8px;
  background: #81b0ff21;
  color: #81b0ff;
  font-variant-numeric: tabular-nums;
  cursor: copy;
}

@media (max-width: 800px) {
  .preview {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    padding: 0;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}

.mail {
  white-space: pre-wrap;
}
