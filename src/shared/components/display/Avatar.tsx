import {sumBy} from 'es-toolkit';

import type {Tone} from '@shared/theme';
import {getInitials} from '@shared/utils';

import {IconTile} from './IconTile';

const AVATAR_TONES = ['primary', 'accent', 'success', 'warning'] as const;
const HASH_MODULUS = 13;

interface AvatarProps {
  /** Null, or a name without letters such as a phone number, shows a person icon. */
  name: string | null;
  size?: number;
  isFilled?: boolean;
}

function getAvatarTone(name: string): Tone | undefined {
  const hash = sumBy([...name], character => character.charCodeAt(0) % HASH_MODULUS);
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

export function Avatar({name, ...props}: AvatarProps) {
  const initials = getInitials(name ?? '');
  if (!name || !initials) {
    return <IconTile {...props} isRound icon="account-outline" tone="neutral" />;
  }
  return <IconTile {...props} isRound text={initials} tone={getAvatarTone(name)} />;
}
