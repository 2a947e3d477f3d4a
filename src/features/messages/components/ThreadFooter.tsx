import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import {getDestinationBlock} from '@domain';
import {Banner} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

import {NoSenderView} from './NoSenderView';
import {ThreadComposer, type ThreadComposerProps} from './ThreadComposer';
import {useSmsSenders} from '../hooks/useSmsSenders';

/** The composer, or the reason why the customer cannot be messaged. */
export function ThreadFooter({phone, lastNumberId}: ThreadComposerProps) {
  const {t} = useTranslation();
  const consent = useDocument('phoneConsents', phone).data;
  const senders = useSmsSenders().data;
  const destinationBlock = getDestinationBlock(phone, useWorkspaceSettings().blockedCountries);

  if (consent?.optOutSms) {
    return (
      <Banner
        tone="neutral"
        icon="message-off-outline"
        title={t('messages.optedOut.title')}
        message={t(`messages.optedOut.${consent.optOutSource ?? 'customer'}`)}
      />
    );
  }
  if (destinationBlock) {
    const message =
      destinationBlock === 'invalidPhone'
        ? t('messages.thread.noReplies')
        : getErrorMessage({code: destinationBlock});
    return <Banner tone="neutral" icon="cancel" message={message} />;
  }
  if (senders?.length === 0) {
    return <NoSenderView isBanner />;
  }
  return <ThreadComposer key={phone} phone={phone} lastNumberId={lastNumberId} />;
}
