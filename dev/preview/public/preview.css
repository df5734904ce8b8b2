@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('/icons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  font:
    14px/1.45 system-ui,
    Roboto,
    sans-serif;
  color: #0f172a;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
  position: relative;
}
.loading {
  margin: auto;
}

.workbench {
  display: flex;
  gap: 32px;
  justify-content: center;
  height: 100%;
  padding: 16px;
  box-sizing: border-box;
  background: #cbd5e1;
}
.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #0f172a;
  border-radius: 44px;
  background: #f1f5f9;
}

.panel {
  width: 480px;
  overflow-y: auto;
}
.panel section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: #fff;
}
.panel h2 {
  margin: 0 0 8px;
  font-size: 15px;
}
.panel p {
  margin: 0 0 8px;
  color: #475569;
}
.panel code {
  color: #0f172a;
  font-weight: 600;
}
.panel button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #eff6ff;
  color: #1e40af;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}
.panel button:active {
  background: #bfdbfe;
}
.panel pre {
  max-height: 140px;
  margin: 0;
  overflow: auto;
  font-size: 12px;
}

/* A covered screen keeps its size, as on a phone. FlashList would otherwise mount all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
