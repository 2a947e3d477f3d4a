import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Banner} from '@shared/components';

interface NoChoicesBannerProps {
  type: 'queue' | 'ivr';
  /** True after an attempt to submit the form without a target. */
  hasError: boolean;
}

/** Replaces a list of targets that has no selectable entry, and leads to where one is created. */
export function NoChoicesBanner({type, hasError}: NoChoicesBannerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isInQueueEditor = useRoute().name === 'QueueEditor';
  const kind = type === 'queue' && isInQueueEditor ? 'otherQueue' : type;
  const actions = {
    queue: {label: t('queues.create'), onPress: () => navigation.navigate('QueueEditor', {})},
    ivr: {label: t('routeTargets.empty.openMenus'), onPress: () => navigation.navigate('IvrMenus')},
    otherQueue: undefined,
  };
  return (
    <Banner
      tone={hasError ? 'danger' : 'primary'}
      title={t(`routeTargets.empty.${kind}.title`)}
      message={t(`routeTargets.empty.${kind}.message`)}
      action={actions[kind]}
    />
  );
}
