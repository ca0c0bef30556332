html,
body {
  background: #8e919a;
}
input:focus,
textarea:focus {
  outline: none;
}
.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  font-family: Onest_400Regular, sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: hidden;
  overflow: clip;
  user-select: none;
}
.phone.framed {
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #111214,
    0 24px 60px rgb(0 0 0 / 35%);
}
.phone * {
  scrollbar-width: none;
}
.status-bar,
.home-indicator,
.notification {
  position: absolute;
  z-index: 1;
  text-size-adjust: 100%;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 30px 0 36px;
  font:
    15px Onest_600SemiBold,
    sans-serif;
  pointer-events: none;
}
.status-bar > :first-child {
  flex: 1;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #96989b;
  pointer-events: none;
}
.notification {
  inset: 54px 10px auto;
  padding: 14px 16px;
  border: 0;
  border-radius: 22px;
  background: rgb(245 245 247 / 96%);
  box-shadow: 0 8px 30px rgb(0 0 0 / 30%);
  color: #17181a;
  font:
    14px/1.35 Onest_400Regular,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.notification strong {
  display: block;
  font:
    15px/1.4 Onest_600SemiBold,
    sans-serif;
}
.panel {
  box-sizing: border-box;
  width: 320px;
  max-height: 94vh;
  overflow-y: auto;
  padding: 4px 20px 16px;
  border-radius: 20px;
  background: #1b1c1e;
  color: #e8e9eb;
  color-scheme: dark;
  font-size: 13px;
}
.panel h2 {
  margin: 16px 0 8px;
  color: #a9b7ff;
  font:
    13px Onest_600SemiBold,
    sans-serif;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0;
}
.panel select,
.panel button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #34363a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel select {
  width: 170px;
}
.panel button {
  margin: 0 6px 6px 0;
}
.panel p,
.panel ol {
  margin: 0 0 8px;
  padding: 0;
  list-style: none;
  color: #b4b8bd;
  line-height: 1.6;
}
/* Generated content, so that a test's text query matches only the app. */
.status-bar > :first-child::before {
  content: attr(data-time);
}
