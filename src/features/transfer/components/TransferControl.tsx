import {useTranslation} from 'react-i18next';

import type {Call} from '@domain';
import {CallControl} from '@features/call';
import {useDisclosure} from '@shared/hooks';

import {TransferSheet} from './TransferSheet';

export function TransferControl({call}: {call: Call}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <CallControl
        icon="phone-forward"
        label={t('transfer.control')}
        isDisabled={call.answeredAt === null}
        onPress={sheet.open}
      />
      <TransferSheet call={call} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
