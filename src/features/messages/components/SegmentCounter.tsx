import {useTranslation} from 'react-i18next';

import type {SmsSegments} from '@domain';
import {Caption} from '@shared/components';
import {joinDetails} from '@shared/utils';

interface SegmentCounterProps {
  segments: SmsSegments;
  /** The segment count is shown from this value on. */
  minSegmentCount?: number;
}

export function SegmentCounter({segments, minSegmentCount = 2}: SegmentCounterProps) {
  const {t} = useTranslation();
  const {unitCount, unitCapacity, segmentCount} = segments;
  return (
    <Caption isTabular>
      {joinDetails(
        t('messages.composer.length', {unitCount, unitCapacity}),
        segmentCount >= minSegmentCount && t('messages.composer.segments', {count: segmentCount}),
      )}
    </Caption>
  );
}
