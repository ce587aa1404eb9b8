body {
  margin: 0;
  background: #d9d8d2;
  color: #1c1b19;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

main {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
}

iframe {
  width: 390px;
  height: min(844px, 100dvh - 24px);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 0 0 8px #1c1b19;
}

aside {
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100dvh - 24px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: #fff;
}

h2 {
  margin: 16px 0 4px;
  font: 18px/24px BricolageGrotesque-Bold;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 32px;
}

label span::first-letter {
  text-transform: uppercase;
}

input {
  accent-color: #c8401a;
}

.inbox {
  height: 132px;
  overflow-y: auto;
}

details {
  padding: 6px 0;
  border-top: 1px solid #e2dfd8;
  overflow-wrap: anywhere;
}

details p {
  white-space: pre-wrap;
}

small {
  display: block;
  color: #66625b;
}

/* A window too narrow for the frame and the panel shows the app alone, with the panel below it. */
@media (max-width: 800px) {
  main {
    display: block;
  }

  iframe {
    display: block;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  aside {
    width: 100%;
    max-height: none;
    border-radius: 0;
  }
}

.notification {
  display: grid;
  width: 100%;
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 1px solid #e2dfd8;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
