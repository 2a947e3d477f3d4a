import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useOpenRoute} from '@core/registry';
import {useSession} from '@core/session';
import type {Alert} from '@domain';
import {Banner} from '@shared/components';
import {useIsScreenFocused} from '@shared/hooks';
import {spacing} from '@shared/theme';
import {joinDetails} from '@shared/utils';

import {useAlertCall} from '../hooks/useAlertCall';
import {useAnnouncedAlerts} from '../hooks/useAnnouncedAlerts';
import {formatAlertHeadline, formatAlertParties, SEVERITY_STYLES} from '../services/formatAlert';

/** The advice for the most urgent alert of the user's own call. */
export function CallAlertBanner() {
  const {userId} = useSession();
  const {ownAlerts, dismissAlerts} = useAnnouncedAlerts();
  const [alert] = ownAlerts;
  if (!alert) {
    return null;
  }
  return (
    <Banner
      {...SEVERITY_STYLES[alert.severity]}
      title={formatAlertHeadline(alert, userId)}
      message={alert.advice}
      onDismiss={() => dismissAlerts(ownAlerts.filter(({ruleId}) => ruleId === alert.ruleId))}
    />
  );
}

interface TeamAlertBannerProps {
  alert: Alert;
  otherCount: number;
  onDismiss: () => void;
}

function TeamAlertBanner({alert, otherCount, onDismiss}: TeamAlertBannerProps) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const openRoute = useOpenRoute();
  const {openCall} = useAlertCall(alert);

  function viewAlerts() {
    onDismiss();
    return otherCount > 0 ? openRoute({name: 'Alerts'}) : openCall();
  }

  return (
    <Banner
      {...SEVERITY_STYLES[alert.severity]}
      title={formatAlertHeadline(alert, userId)}
      message={joinDetails(
        formatAlertParties(alert),
        otherCount > 0 && t('alerts.moreCount', {count: otherCount}),
      )}
      action={{label: t('alerts.view'), onPress: viewAlerts}}
      onDismiss={onDismiss}
    />
  );
}

export function GlobalAlertBanner() {
  const {name: routeName} = useRoute();
  const isFocused = useIsScreenFocused();
  const {ownAlerts, teamAlerts, dismissAlerts} = useAnnouncedAlerts();
  // The Call screen renders CallAlertBanner in its callContext slot, and Alerts lists teamAlerts.
  const hasOwnAlert = routeName !== 'Call' && ownAlerts.length > 0;
  const teamAlert = routeName !== 'Alerts' && teamAlerts[0];
  if (!isFocused || !(hasOwnAlert || teamAlert)) {
    return null;
  }
  return (
    <View style={styles.container}>
      {hasOwnAlert && <CallAlertBanner />}
      {teamAlert && (
        <TeamAlertBanner
          alert={teamAlert}
          otherCount={teamAlerts.length - 1}
          onDismiss={() => dismissAlerts(teamAlerts)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
