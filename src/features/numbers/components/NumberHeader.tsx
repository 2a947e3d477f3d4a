import {useTranslation} from 'react-i18next';

import {useServices} from '@core/services';
import {formatPhone, type PhoneNumber} from '@domain';
import {Button, Caption, Card, Column, CountryFlag, Text, useToast} from '@shared/components';

import {formatLocation} from '../formatNumberDetails';

export function NumberHeader({number}: {number: PhoneNumber}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const toast = useToast();

  function copyNumber() {
    device.copyText(number.e164);
    toast.showSuccess(t('common.copied'));
  }

  return (
    <Card>
      <Column align="center">
        <Column align="center" gap="xxs">
          <CountryFlag country={number.country} />
          <Text selectable variant="figure" align="center">
            {formatPhone(number.e164)}
          </Text>
          <Caption align="center">{formatLocation(number)}</Caption>
        </Column>
        {number.state !== 'failed' && (
          <Button
            variant="tinted"
            size="small"
            icon="content-copy"
            label={t('common.copy')}
            onPress={copyNumber}
          />
        )}
      </Column>
    </Card>
  );
}
