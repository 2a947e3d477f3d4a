import {useTranslation} from 'react-i18next';

import {formatPhone} from '@domain';
import {SenderSheet, useSmsSenders} from '@features/messages';
import {ListRow} from '@shared/components';
import {useFormField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {getCountryName} from '@shared/utils';

import {FieldSubtitle} from './FieldSubtitle';
import type {CampaignControl} from '../services/campaignForm';

export function SenderRow({control}: {control: CampaignControl}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {error, ...field} = useFormField(control, 'senderNumberId');
  const sender = useSmsSenders().data?.find(({id}) => id === field.value);
  return (
    <>
      <ListRow
        icon="cellphone-message"
        title={
          sender
            ? t('messages.sender.from', {phone: formatPhone(sender.e164)})
            : t('campaigns.editor.chooseSender')
        }
        subtitle={
          <FieldSubtitle
            text={sender ? getCountryName(sender.country) : t('campaigns.editor.senderHint')}
            error={error}
          />
        }
        onPress={sheet.open}
      />
      <SenderSheet isOpen={sheet.isOpen} onClose={sheet.close} {...field} />
    </>
  );
}
