import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {FeatureSlot} from '@core/registry';
import type {Call} from '@domain';
import {PermissionBanner} from '@features/presence';
import {Column, RoundButton, Row} from '@shared/components';
import {spacing} from '@shared/theme';

import {CallerAvatar} from '../components/CallerAvatar';
import {CallerHistoryCard} from '../components/CallerHistoryCard';
import {CallLayout} from '../components/CallLayout';
import {CustomerHeadline} from '../components/CustomerHeadline';
import {VisitBadge} from '../components/VisitBadge';
import {formatCustomerDetails} from '../formatCustomerDetails';
import {useAudioControls} from '../hooks/useAudioControls';
import {useOfferActions} from '../hooks/useOfferActions';

function OfferButtons(offer: {callId: string; offerId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {answer, decline} = useOfferActions();
  // Also true after Answer was pressed on the notification.
  const {isConnecting} = useAudioControls();

  async function declineOffer() {
    const result = await decline.execute(offer);
    // Without a connection, the snapshot that closes this screen never arrives.
    if (!result.isSuccess && result.error && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Row justify="space-around">
      <RoundButton
        icon="phone-hangup"
        variant="danger"
        size={76}
        label={t('call.incoming.decline')}
        isLoading={decline.isPending}
        isDisabled={isConnecting}
        onPress={declineOffer}
      />
      <RoundButton
        icon="phone"
        variant="success"
        size={76}
        label={t('call.incoming.answer')}
        isLoading={isConnecting}
        isDisabled={decline.isPending}
        onPress={() => answer.execute(offer)}
      />
    </Row>
  );
}

export function IncomingCallScreen({call}: {call: Call}) {
  const visit = call.visits.at(-1);
  return (
    <CallLayout
      backButton="none"
      controls={call.offer && <OfferButtons callId={call.id} offerId={call.offer.id} />}>
      <Column gap="lg" justify="center" style={styles.caller}>
        <Row justify="center">{visit && <VisitBadge visit={visit} />}</Row>
        <CallerAvatar name={call.contactName} isPulsing />
        <CustomerHeadline call={call} subtitle={formatCustomerDetails(call)} />
        <Column>
          <PermissionBanner name="microphone" />
          <CallerHistoryCard call={call} />
          <FeatureSlot name="callContext" call={call} />
        </Column>
      </Column>
    </CallLayout>
  );
}

const styles = StyleSheet.create({
  caller: {flexGrow: 1, paddingTop: spacing.sm},
});
