/* The phone's window: no page scrolling, scrollbars or focus rings on text fields. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
.phone-window * {
  scrollbar-width: none;
}
.phone-window :is(input, textarea) {
  min-width: 0;
  outline: none;
}

/* The blend mode keeps the bars legible on light and dark screens. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8%;
  font:
    600 14px system-ui,
    sans-serif;
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
