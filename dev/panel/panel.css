:root {
  color-scheme: light dark;
  --card: light-dark(#f6f4ef, #202936);
  --control: light-dark(#fff, #2d3847);
  --border: light-dark(#d3cec1, #3c4859);
  --secondary: light-dark(#4d5560, #a5afbd);
}

body {
  margin: 0;
  background: light-dark(#dedacf, #0c1017);
  color: light-dark(#1b212b, #eaedf2);
  font:
    14px/20px 'Inter Variable',
    system-ui,
    sans-serif;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
}

.phone,
aside {
  height: min(844px, 100vh - 48px);
}

.phone {
  position: relative;
  overflow: hidden;
  border: 8px solid light-dark(#11151b, #39434f);
  border-radius: 52px;
  box-shadow: 0 20px 60px #0004;
}

.phone::before {
  content: '';
  position: absolute;
  top: 10px;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
}

aside {
  width: 392px;
  overflow-y: auto;
}

h1 {
  margin: 8px 0 4px;
  font-size: 22px;
}

h2 {
  margin: 0;
  font-size: 14px;
}

p {
  margin: 0;
  color: var(--secondary);
}

section {
  display: grid;
  gap: 10px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
}

.row,
label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

button,
select,
input:not([type='checkbox']) {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

input[name='url'] {
  flex: 1;
}

input[type='checkbox'] {
  margin: 0;
  accent-color: #ff8800;
}
