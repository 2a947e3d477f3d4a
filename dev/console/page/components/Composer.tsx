import {useState, type FormEvent} from 'react';

import {IconButton} from './Button';
import type {IconName} from './Icon';

interface ComposerProps {
  label: string;
  submitLabel: string;
  submitIcon: IconName;
  /** The text is cleared only if the returned promise resolves. */
  onSubmit(text: string): Promise<unknown>;
}

export function Composer({label, submitLabel, submitIcon, onSubmit}: ComposerProps) {
  const [text, setText] = useState('');

  async function submitText(event: FormEvent): Promise<void> {
    event.preventDefault();
    await onSubmit(text);
    setText('');
  }

  return (
    <form className="row compact" onSubmit={submitText}>
      <input
        className="grow"
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <IconButton
        type="submit"
        variant="primary"
        icon={submitIcon}
        label={submitLabel}
        disabled={text.trim() === ''}
      />
    </form>
  );
}
