import type {DialerMode, DialerSessionState, LeadState} from '@domain';
import type {IconName} from '@shared/components';
import type {Tone} from '@shared/theme';

export const MODE_STYLES: Record<DialerMode, {icon: IconName; tone: Tone}> = {
  preview: {icon: 'card-account-phone-outline', tone: 'primary'},
  auto: {icon: 'lightning-bolt-outline', tone: 'accent'},
};

export const SESSION_TONES: Record<DialerSessionState, Tone> = {
  draft: 'primary',
  running: 'success',
  paused: 'warning',
  finished: 'neutral',
};

export const LEAD_TONES: Record<LeadState, Tone> = {
  pending: 'primary',
  reserved: 'accent',
  dialing: 'accent',
  connected: 'success',
  unreached: 'warning',
  excluded: 'neutral',
};

export const LEAD_LIST_ICON: IconName = 'format-list-checks';
