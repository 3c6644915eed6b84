/* The page around the phone. */

.preview {
  --text: #14161d;
  --muted: #5f5e60;
  --border: #d5cdbf;
  --surface: #fcfaf5;
  display: flex;
  flex: 1;
  gap: 44px;
  align-items: safe center;
  justify-content: safe center;
  padding: 24px 32px;
  overflow: auto;
  color: var(--text);
  background: #e8dfd0;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.phone-frame {
  position: sticky;
  top: 0;
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  overflow: hidden;
  border-radius: 48px;
  background: #14161d;
  box-shadow:
    0 0 0 10px #0b0c11,
    0 24px 60px #14161d55;
}
/* A short phone has no safe-area insets to keep content out of large corners. */
@media (height < 828px) {
  .phone-frame {
    border-radius: 20px;
  }
}
.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.background-cover {
  position: absolute;
  inset: 0;
  width: 100%;
  border: 0;
  color: #f4efe6;
  background: #14161de6;
  font:
    600 16px system-ui,
    sans-serif;
  cursor: pointer;
}

.panel {
  flex: 0 1 720px;
  min-width: 300px;
  columns: 300px;
  column-gap: 12px;
}
.panel h1 {
  margin: 0 0 12px;
  font-size: 22px;
  letter-spacing: -0.02em;
  column-span: all;
}
.panel h1 span {
  color: #9c4318;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}
.panel h2 {
  margin: 0;
  color: var(--muted);
  font:
    12px ui-monospace,
    monospace;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel label,
.panel .row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.panel .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel :is(button, select, input[type='text']) {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  color: inherit;
  background: #fff;
  font: inherit;
}
.panel :is(select, input[type='text']) {
  width: 190px;
}
.panel input[type='checkbox'] {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: #9c4318;
}
.panel button {
  flex: none;
  padding: 0 12px;
  font-weight: 600;
  cursor: pointer;
}
.panel button:hover:enabled {
  border-color: #e8743a;
}
.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}
.panel p {
  margin: 0;
  color: var(--muted);
  overflow-wrap: anywhere;
}
.panel code {
  font-size: 14px;
  user-select: all;
}

@media (max-width: 600px) {
  .preview {
    padding: 0;
  }
  .phone-frame {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  .panel {
    display: none;
  }
}
