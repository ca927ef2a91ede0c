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
  gap: 32px;
  height: 100vh;
}

.phone {
  position: relative;
  height: min(844px, 100vh - 48px);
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
  display: grid;
  grid-template-columns: 392px;
  align-content: safe center;
  column-gap: 12px;
  box-sizing: border-box;
  height: 100vh;
  padding-block: 8px 20px;
  overflow-y: auto;
}

@media (min-width: 1270px) {
  aside {
    grid-template-columns: 392px 392px;
  }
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

select {
  appearance: none;
  padding-right: 28px;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%237d8794' stroke-width='2.5' stroke-linecap='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E");
  background-position: right 8px center;
  background-repeat: no-repeat;
  background-size: 14px;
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
