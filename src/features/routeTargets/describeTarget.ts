import {
  listQualifiedMembers,
  type IvrTarget,
  type Queue,
  type RouteTarget,
  type TargetDirectory,
} from '@domain';
import type {IconName} from '@shared/components';
import {i18n} from '@shared/i18n';
import type {Tone} from '@shared/theme';
import {joinDetails} from '@shared/utils';

export const TARGET_STYLES = {
  queue: {icon: 'account-group-outline', tone: 'primary'},
  ivr: {icon: 'sitemap-outline', tone: 'accent'},
  user: {icon: 'account-outline', tone: 'success'},
  voicemail: {icon: 'voicemail', tone: 'warning'},
  message: {icon: 'bullhorn-outline', tone: 'neutral'},
} as const satisfies Record<RouteTarget['type'], {icon: IconName; tone: Tone}>;

interface TargetTexts {
  title: string;
  subtitle: string;
  /** Set if the target exists but no one can answer there. */
  warning?: string;
}

export interface TargetDescription extends TargetTexts {
  icon: IconName;
  tone: Tone;
  isMissing?: boolean;
}

function getQueueTexts(queue: Queue, {users}: TargetDirectory, skill?: string | null): TargetTexts {
  const count = listQualifiedMembers(queue, users, skill).length;
  return {
    title: queue.name,
    subtitle: joinDetails(
      i18n.t('routeTargets.types.queue'),
      skill ?? i18n.t('routeTargets.agentCount', {count}),
    ),
    warning: count === 0 ? i18n.t('routeTargets.unstaffed') : undefined,
  };
}

/** Returns undefined if the target's document does not exist. */
function getTargetTexts(target: RouteTarget, directory: TargetDirectory): TargetTexts | undefined {
  switch (target.type) {
    case 'queue': {
      const queue = directory.queues.find(({id}) => id === target.id);
      return queue && getQueueTexts(queue, directory, target.skill);
    }
    case 'ivr': {
      const menu = directory.menus.find(({id}) => id === target.id);
      return menu && {title: menu.name, subtitle: i18n.t('routeTargets.menuDetail')};
    }
    case 'user': {
      const user = directory.users.find(({id}) => id === target.id);
      return user && {title: user.name, subtitle: i18n.t('routeTargets.userDetail')};
    }
    case 'voicemail':
      return {
        title: i18n.t('routeTargets.types.voicemail'),
        subtitle: i18n.t('routeTargets.voicemailDetail'),
      };
    case 'message':
      return {
        title: i18n.t('routeTargets.types.message'),
        subtitle: i18n.t('routeTargets.quotation', {text: target.text}),
      };
  }
}

export function describeTarget(target: RouteTarget, directory: TargetDirectory): TargetDescription {
  const texts = getTargetTexts(target, directory);
  if (!texts) {
    return {
      title: i18n.t('routeTargets.missing'),
      subtitle: i18n.t(`routeTargets.types.${target.type}`),
      icon: 'alert-circle-outline',
      tone: 'danger',
      isMissing: true,
    };
  }
  return {...texts, ...TARGET_STYLES[target.type]};
}

/** Words a fallback target: "then voicemail". */
export function formatFallbackTarget(target: IvrTarget, {title}: TargetDescription): string {
  return 'id' in target
    ? i18n.t('routeTargets.fallback.named', {name: title})
    : i18n.t(`routeTargets.fallback.${target.type}`);
}
