:root {
  color-scheme: light dark;
  font:
    15px/1.45 system-ui,
    sans-serif;
  --line: light-dark(#d8e2f0, #2a3446);
  --soft: light-dark(#5f6c80, #9aa8bd);
}
body {
  margin: 0;
  background: light-dark(#f4f6fa, #0b0f17);
  color: light-dark(#1a2744, #f2f4f8);
}
header {
  padding: 16px 24px;
  border-bottom: 3px solid #ff9a1f;
  background: #1e4678;
  color: #fff;
}
h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
h2 {
  margin: 0 0 12px;
  font-size: 17px;
}
nav,
form,
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
nav a {
  padding: 6px 14px;
  border-radius: 99px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
nav a[aria-current='true'] {
  background: #ff9a1f;
  color: #1a2744;
}
main {
  max-width: 1040px;
  margin: 0 auto;
  padding: 8px 24px;
}
main[inert] {
  opacity: 0.5;
}
[role='status'] {
  position: fixed;
  top: 0;
  right: 24px;
  padding: 6px 14px;
  border-radius: 99px;
  background: #ff9a1f;
  color: #1a2744;
  font-weight: 600;
}
section {
  margin: 16px 0;
  padding: 16px;
  overflow-x: auto;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: light-dark(#fff, #151b27);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px;
  border-top: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
}
th,
.soft {
  color: var(--soft);
  font-size: 13px;
}
button,
input,
select {
  padding: 6px 12px;
  border: 1px solid var(--soft);
  border-radius: 10px;
  font: inherit;
}
button {
  cursor: pointer;
  font-weight: 600;
}
[role='alert'] {
  padding: 12px 16px;
  border-radius: 12px;
  background: #fef2f2;
  color: #b91c1c;
}
