import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {NOTIFICATION_KINDS, usePreferences, type NotificationKind} from '@core/preferences';
import {useHasRole} from '@core/session';
import {PermissionBanner} from '@features/presence';
import {ListGroup, Screen, Section, SwitchRow, type ListRowProps} from '@shared/components';

const KIND_ICONS: Record<NotificationKind, Pick<ListRowProps, 'icon' | 'tone'>> = {
  incomingCalls: {icon: 'phone-incoming-outline', tone: 'success'},
  statusChanges: {icon: 'account-clock-outline', tone: 'warning'},
  callbacks: {icon: 'phone-return-outline', tone: 'primary'},
  voicemail: {icon: 'voicemail', tone: 'accent'},
  messages: {icon: 'message-text-outline', tone: 'primary'},
  keywordAlerts: {icon: 'alert-outline', tone: 'danger'},
  queueAlerts: {icon: 'timer-alert-outline', tone: 'warning'},
};

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const [{disabledNotificationKinds}, updatePreferences] = usePreferences();
  const isSupervisor = useHasRole('supervisor');
  const kinds = NOTIFICATION_KINDS.filter(kind => isSupervisor || kind !== 'queueAlerts');

  function toggleKind(kind: NotificationKind) {
    updatePreferences({disabledNotificationKinds: xor(disabledNotificationKinds, [kind])});
  }

  return (
    <Screen title={t('settings.notifications.title')}>
      <PermissionBanner name="notifications" />
      <Section title={t('settings.notifications.section')} hint={t('settings.notifications.hint')}>
        <ListGroup>
          {kinds.map(kind => (
            <SwitchRow
              key={kind}
              {...KIND_ICONS[kind]}
              title={t(`shell.notificationKinds.${kind}`)}
              subtitle={t(`settings.notifications.descriptions.${kind}`)}
              value={!disabledNotificationKinds.includes(kind)}
              onChange={() => toggleKind(kind)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
