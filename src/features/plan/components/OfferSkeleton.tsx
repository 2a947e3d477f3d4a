import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';

import {Card, Section, Skeleton} from '@shared/components';

export function OfferSkeleton() {
  const {t} = useTranslation();
  return (
    <Section title={t('plan.plans')}>
      <Card>
        <Skeleton height={216}>
          <Rect y={3} width="25%" height={14} rx={7} />
          <Rect y={35} width="45%" height={28} rx={8} />
          <Rect y={82} width="60%" height={12} rx={6} />
          <Rect y={110} width="75%" height={12} rx={6} />
          <Rect y={138} width="55%" height={12} rx={6} />
          <Rect y={166} width="100%" height={50} rx={25} />
        </Skeleton>
      </Card>
    </Section>
  );
}
