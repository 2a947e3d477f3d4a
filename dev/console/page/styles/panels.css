.sidebar {
  overflow-y: auto;
  padding-block: 16px;
  scrollbar-width: thin;
}

.brand {
  img {
    width: 36px;
    height: 36px;
    border-radius: 10px;
    background: var(--colors-primary-fill);
  }
  span {
    color: var(--colors-text-secondary);
    font-weight: 400;
  }
}

.panel {
  padding: 16px;
  border-radius: 16px;
  background: var(--colors-surface);
}
.icon-tile {
  padding: 10px;
  border-radius: 12px;
  background: var(--tints-primary);
  color: var(--colors-primary);
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--tints-danger);
  color: var(--colors-danger);
  font-size: 12px;
  font-weight: 600;
}

/* column-reverse anchors the scroll position to the end of the list. */
.bubbles {
  display: flex;
  flex-direction: column-reverse;
  height: 150px;
  overflow-y: auto;
  padding: 12px;
  border-radius: 12px;
  background: var(--colors-background);
  scrollbar-width: thin;
}
.bubble {
  display: grid;
  justify-items: start;
  gap: 2px;

  p {
    max-width: 88%;
    padding: 6px 12px;
    border-radius: 16px;
    background: var(--colors-surface);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
  .caption {
    padding-inline: 6px;
    font-size: 12px;
  }
  &.outgoing {
    justify-items: end;
  }
  &.outgoing p {
    background: var(--colors-primary-fill);
    color: var(--colors-on-fill);
  }
}

.keypad {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 6px;
  font-size: 16px;
}

.parties,
.inbox {
  border: 1px solid var(--colors-border);
  border-radius: 12px;

  li {
    padding: 8px 12px;
  }
  li + li {
    border-top: inherit;
  }
}

.inbox {
  max-height: 280px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  scrollbar-width: thin;

  .mail-text {
    margin-top: 4px;
    font-size: 13px;
    line-height: 18px;
    white-space: pre-wrap;
  }
}

.logins {
  display: grid;
  gap: 6px;
  font-size: 13px;

  div {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 12px;
  }
  dt {
    user-select: all;
  }
}

.toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  max-width: 640px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--colors-danger-fill);
  color: var(--colors-on-fill);
  translate: -50%;
}
