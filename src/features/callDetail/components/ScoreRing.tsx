import {useTranslation} from 'react-i18next';

import {ProgressRing} from '@shared/components';

import {getScoreTone} from '../services/describeQuality';

export function ScoreRing({score}: {score: number}) {
  const {t} = useTranslation();
  return (
    <ProgressRing
      progress={score / 100}
      label={t('callDetail.quality.title')}
      tone={getScoreTone(score)}>
      {score}
    </ProgressRing>
  );
}
