.phone {
  min-height: 0;
  padding-block: 14px 16px;
}
.phone-toolbar {
  gap: 2px;
  select {
    margin-right: 6px;
    background-color: var(--colors-surface);
  }
}

.phone-frame {
  --frame-color: light-dark(#111827, #273349);
  --status-bar-height: 32px;

  position: relative;
  display: grid;
  flex: 0 1 860px;
  grid-template-rows: var(--status-bar-height) minmax(0, 1fr);
  min-height: 584px;
  overflow: hidden;
  padding: 0 8px 8px;
  border-radius: 32px;
  background: var(--frame-color);

  iframe {
    grid-row: 2;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 24px;
  }
}

.status-bar {
  padding-inline: 20px;
  color: var(--colors-on-fill);
  font-size: 12px;
  font-weight: 600;
  outline-offset: -4px;

  .icon::before {
    font-size: 16px;
  }
  .count {
    min-width: 20px;
    border-radius: 10px;
    background: var(--colors-danger-fill);
  }
}

.drawer {
  position: absolute;
  inset: var(--status-bar-height) 8px auto;
  max-height: 70%;
  overflow-y: auto;
  padding: 12px;
  border-radius: 24px;
  background: var(--colors-background);
  box-shadow: 0 12px 32px var(--colors-backdrop);
}
.notification {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--colors-surface);
  overflow-wrap: anywhere;
  text-align: start;
  white-space: pre-wrap;
}
