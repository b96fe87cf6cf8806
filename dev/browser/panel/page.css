@font-face {
  font-family: Roboto;
  src: url('../../../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 500 700;
  src: url('../../../assets/fonts/Roboto-Medium.ttf');
}

:root {
  color-scheme: light dark;
  --header: light-dark(#cc0033, #8a263c);
  --page: light-dark(#f4f7fa, #080c10);
  --inset: light-dark(#e9eef3, #111820);
  --card: light-dark(#fff, #161f28);
  --raised: light-dark(#fff, #2b3845);
  --line: light-dark(#dde4ea, #2b3845);
  --bezel: light-dark(#1f2d38, #2b3845);
  --ink: light-dark(#1f2d38, #f2f5f7);
  --muted: light-dark(#5b6873, #96a3ae);
  --go: #15803d;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    13px/1.4 Roboto,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  padding: 0 20px;
  background: var(--header);
  color: #fff;

  h1 {
    margin-right: auto;
    padding-left: 38px;
    background: url('../../../assets/mark.svg') left / 28px no-repeat;
    font-size: 20px;
  }
}

main {
  --stage: max(640px, 100vh - 80px);
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px;
  padding: 16px 20px;
}

h2,
figcaption {
  font-size: 11px;
  font-weight: 500;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.phone {
  display: flex;
  flex-direction: column;
  width: 396px;
  height: min(900px, var(--stage));
  padding: 0 8px 8px;
  border-radius: 32px;
  background: var(--bezel);
  box-shadow: 0 12px 32px rgb(17 27 36 / 18%);

  figcaption {
    color: #dde4ea;
    line-height: 30px;
    text-align: center;
  }

  iframe {
    flex: 1;
    border: 0;
    border-radius: 10px 10px 24px 24px;
    background: var(--page);
  }
}

.panel {
  display: grid;
  flex: 1 1 280px;
  grid-template-columns: repeat(auto-fit, minmax(max(260px, 40%), 1fr));
  align-content: start;
  gap: 12px;
  max-width: 812px;
  max-height: var(--stage);
  overflow-y: auto;
}

section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);

  &:last-child {
    grid-column: 1 / -1;
  }

  h2,
  p {
    color: var(--muted);
  }
}

[role='alert'] {
  position: fixed;
  right: 20px;
  bottom: 20px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--ink);
  color: var(--page);
}
