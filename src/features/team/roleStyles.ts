import type {Role} from '@domain';
import type {IconName} from '@shared/nativeComponents';
import type {Tone} from '@shared/theme';

export const ROLE_STYLES: Record<Role, {icon: IconName; tone: Tone}> = {
  agent: {icon: 'headset', tone: 'success'},
  supervisor: {icon: 'account-eye-outline', tone: 'accent'},
  admin: {icon: 'shield-account-outline', tone: 'primary'},
};
