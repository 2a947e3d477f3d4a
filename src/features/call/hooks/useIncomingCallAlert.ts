import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {usePreferences} from '@core/preferences';
import {useServices} from '@core/services';
import {RING_TIMEOUT_MS, type Call} from '@domain';
import {useGetNow} from '@shared/hooks';
import {joinDetails} from '@shared/utils';

import {getCustomerName} from '../getCustomerName';
import {useOfferActions} from './useOfferActions';

/** Plays the ringtone, shows the call's notification and handles its Answer and Decline actions. */
export function useIncomingCallAlert(ringingCallId: string | null, call: Call | null): void {
  const {t} = useTranslation();
  const {callAudio, notifications} = useServices();
  const [{disabledNotificationKinds}] = usePreferences();
  const offerActions = useOfferActions();
  const getNow = useGetNow();
  const ringingOfferId = ringingCallId ? call?.offer?.id : undefined;

  const showNotification = useEffectEvent(() => {
    if (call?.offer && !disabledNotificationKinds.includes('incomingCalls')) {
      void notifications.showIncomingCall({
        callId: call.id,
        offerId: call.offer.id,
        title: getCustomerName(call),
        body: joinDetails(t('call.incoming.title'), call.queueName),
        channelName: t('shell.notificationKinds.incomingCalls'),
        answerLabel: t('call.incoming.answer'),
        declineLabel: t('call.incoming.decline'),
        timeoutMs: Math.max(call.offer.deadline - getNow(), 1),
      });
    }
  });

  const executeOfferAction = useEffectEvent(
    (type: keyof typeof offerActions, callId: string, offerId: string) =>
      offerActions[type].execute({callId, offerId}),
  );

  useEffect(() => {
    if (ringingCallId) {
      callAudio.startRingtone();
      // Without a connection, the snapshot that ends the ring never arrives.
      const timeout = setTimeout(() => callAudio.stopRingtone(), RING_TIMEOUT_MS);
      return () => {
        clearTimeout(timeout);
        callAudio.stopRingtone();
      };
    }
  }, [callAudio, ringingCallId]);

  useEffect(() => {
    if (ringingOfferId) {
      showNotification();
      return () => {
        void notifications.cancelIncomingCall();
      };
    }
  }, [notifications, ringingOfferId]);

  useEffect(
    () =>
      notifications.subscribeToCallActions(({type, callId, offerId}) =>
        executeOfferAction(type, callId, offerId),
      ),
    [notifications],
  );
}
