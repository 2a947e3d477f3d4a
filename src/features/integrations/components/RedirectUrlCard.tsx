import {useTranslation} from 'react-i18next';

import {useCopyText} from '@core/services';
import {CRM_REDIRECT_URL} from '@domain';
import {Caption, Card, Column, IconButton, Row, Text} from '@shared/components';

export function RedirectUrlCard({systemName}: {systemName: string}) {
  const {t} = useTranslation();
  const copyText = useCopyText();
  return (
    <Card gap="sm">
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="label">{t('integrations.connect.redirectUrl')}</Text>
          <Text selectable>{CRM_REDIRECT_URL}</Text>
        </Column>
        <IconButton
          icon="content-copy"
          variant="tinted"
          label={t('integrations.connect.copyRedirectUrl')}
          onPress={() => copyText(CRM_REDIRECT_URL)}
        />
      </Row>
      <Caption>{t('integrations.connect.redirectUrlHint', {name: systemName})}</Caption>
    </Card>
  );
}
