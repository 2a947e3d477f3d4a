import {useContext} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {CODE_RESEND_INTERVAL_MS, SECOND_MS, type EpochMs} from '@domain';
import {LinkButton, Text, useToast} from '@shared/components';
import {ClockOffsetContext, useNow} from '@shared/hooks';
import {formatDuration} from '@shared/utils';

import {PromptRow} from './PromptRow';

interface ResendRowProps {
  /** On the device's clock, because the first response after a start changes the clock offset. */
  sentAt: EpochMs;
  onResend: () => Promise<void>;
}

export function ResendRow({sentAt, onResend}: ResendRowProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const deviceTime = useNow(SECOND_MS) - useContext(ClockOffsetContext);
  const elapsedMs = Math.max(0, deviceTime - sentAt);
  const remainingSeconds = Math.ceil((CODE_RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);
  const {execute, isPending} = useAsyncAction(async () => {
    await onResend();
    toast.showSuccess(t('auth.resend.done'));
  });

  return (
    <PromptRow prompt={t('auth.resend.prompt')}>
      {remainingSeconds > 0 ? (
        <Text color="textSecondary" isTabular>
          {t('auth.resend.wait', {time: formatDuration(remainingSeconds)})}
        </Text>
      ) : (
        <LinkButton label={t('auth.resend.action')} isLoading={isPending} onPress={execute} />
      )}
    </PromptRow>
  );
}
