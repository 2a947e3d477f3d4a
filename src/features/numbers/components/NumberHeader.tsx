import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';

import {useCopyText} from '@core/services';
import {formatPhone, type PhoneNumber} from '@domain';
import {Button, Caption, Card, Column, CountryFlag, Skeleton, Text} from '@shared/components';

import {formatLocation} from '../formatNumberDetails';

export function NumberHeader({number}: {number: PhoneNumber}) {
  const {t} = useTranslation();
  const copyText = useCopyText();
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
            onPress={() => copyText(number.e164)}
          />
        )}
      </Column>
    </Card>
  );
}

export function NumberHeaderSkeleton() {
  return (
    <Card>
      <Skeleton height={126}>
        <Rect x="45%" y={4} width="10%" height={20} rx={4} />
        <Rect x="18%" y={34} width="64%" height={22} rx={8} />
        <Rect x="28%" y={65} width="44%" height={10} rx={5} />
        <Rect x="35%" y={90} width="30%" height={36} rx={18} />
      </Skeleton>
    </Card>
  );
}
