import {useTranslation} from 'react-i18next';

import type {Sentiment} from '@domain';
import {Badge} from '@shared/components';

const SENTIMENT_STYLES = {
  positive: {tone: 'success', icon: 'emoticon-happy-outline'},
  neutral: {tone: 'neutral', icon: 'emoticon-neutral-outline'},
  negative: {tone: 'danger', icon: 'emoticon-sad-outline'},
} as const;

export function SentimentBadge({sentiment}: {sentiment: Sentiment}) {
  const {t} = useTranslation();
  return <Badge {...SENTIMENT_STYLES[sentiment]} label={t(`callDetail.sentiments.${sentiment}`)} />;
}
