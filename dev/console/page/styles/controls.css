button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
select {
  cursor: pointer;
}
:disabled {
  cursor: default;
  opacity: 0.45;
}

input,
select {
  height: 40px;
  min-width: 0;
  padding-inline: 12px;
  border: 1px solid var(--colors-border);
  border-radius: 12px;
  background: var(--colors-input);
  font-size: 14px;
  font-weight: 400;
  text-overflow: ellipsis;
}
select {
  appearance: none;
  padding-right: 30px;
  background: conic-gradient(
      from -45deg at bottom,
      var(--colors-text-secondary) 90deg,
      transparent 0
    )
    right 12px center / 10px 5px no-repeat var(--colors-input);
}
input::placeholder {
  color: var(--colors-text-secondary);
}
input[aria-invalid='true'] {
  border-color: var(--colors-danger);
  outline-color: var(--colors-danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.button {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 40px;
  padding-inline: 16px;
  border-radius: 20px;
  color: var(--colors-on-fill);
  font-weight: 600;

  &:enabled:hover {
    background-image: linear-gradient(var(--colors-pressed) 0 0);
  }
  &:enabled:active {
    scale: 0.97;
  }
  &.round {
    width: 40px;
    padding: 0;
  }
  &.primary {
    background-color: var(--colors-primary-fill);
  }
  &.success {
    background-color: var(--colors-success-fill);
  }
  &.danger {
    background-color: var(--colors-danger-fill);
  }
  &.warning {
    background-color: var(--colors-warning-fill);
  }
  &.tinted {
    background-color: var(--tints-primary);
    color: var(--colors-primary);
  }
  &.plain {
    color: var(--colors-text-secondary);
  }
}
.button-row {
  display: flex;
  gap: 8px;
  > * {
    flex: 1;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--colors-track);

  label {
    position: relative;
    flex: 1;
    padding: 5px 14px;
    border-radius: 9px;
    font-size: 13px;
    font-weight: 600;
    text-align: center;
  }
  label:has(:checked) {
    background: var(--colors-thumb);
  }
  label:has(:focus-visible) {
    outline: 2px solid var(--colors-primary);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    cursor: pointer;
    opacity: 0;
  }
}

.switch {
  flex-shrink: 0;
  width: 50px;
  padding: 3px;
  border-radius: 15px;
  background: var(--colors-disabled);

  &::before {
    content: '';
    display: block;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: var(--colors-on-fill);
    transition: translate 150ms;
  }
  &[aria-checked='true'] {
    background: var(--indicators-success);
  }
  &[aria-checked='true']::before {
    translate: 20px;
  }
}
