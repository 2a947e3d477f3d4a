import {range} from 'es-toolkit';
import type {PropsWithChildren} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useReduceMotion} from '@shared/hooks';
import {radii, spacing, useTheme} from '@shared/theme';

import {Card} from '../layout/Card';

const ROW_HEIGHT = 64;
const TILE_SIZE = 40;
const FIELD_HEIGHT = 84;

/** Animates the react-native-svg shapes passed as children. */
export function Skeleton({height, children}: PropsWithChildren<{height: number}>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isMotionReduced = useReduceMotion();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ContentLoader
        width="100%"
        height={height}
        animate={!isMotionReduced}
        backgroundColor={colors.track}
        foregroundColor={colors.input}>
        {children}
      </ContentLoader>
    </View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  leading?: 'tile' | 'avatar' | 'none';
}

/** The rows of a ListSkeleton without its card. */
export function RowsSkeleton({rowCount = 6, leading = 'tile'}: ListSkeletonProps) {
  const radius = leading === 'tile' ? radii.input : TILE_SIZE / 2;
  const hasLeading = leading !== 'none';
  const textX = hasLeading ? TILE_SIZE + spacing.md : 0;
  return (
    <Skeleton height={(rowCount - 1) * ROW_HEIGHT + TILE_SIZE}>
      {range(0, rowCount * ROW_HEIGHT, ROW_HEIGHT).flatMap(y => [
        hasLeading && (
          <Rect key={`tile${y}`} y={y} width={TILE_SIZE} height={TILE_SIZE} rx={radius} />
        ),
        <Rect key={`title${y}`} x={textX} y={y + 4} width="38%" height={13} rx={6} />,
        <Rect key={`subtitle${y}`} x={textX} y={y + 26} width="58%" height={10} rx={5} />,
      ])}
    </Skeleton>
  );
}

export function ListSkeleton(props: ListSkeletonProps) {
  return (
    <Card>
      <RowsSkeleton {...props} />
    </Card>
  );
}

/** A card with a title above one block, such as a chart. */
export function CardSkeleton({height = 120}: {height?: number}) {
  return (
    <Card>
      <Skeleton height={height}>
        <Rect width="40%" height={14} rx={7} />
        <Rect y={28} width="100%" height={height - 28} rx={radii.input} />
      </Skeleton>
    </Card>
  );
}

export function StatsSkeleton({statCount = 3}: {statCount?: number}) {
  const getOffset = (columns: number) => `${(columns / statCount) * 100}%`;
  return (
    <Card>
      <Skeleton height={46}>
        {range(statCount).flatMap(index => [
          <Rect
            key={`value${index}`}
            x={getOffset(index + 0.3)}
            y={2}
            width={getOffset(0.4)}
            height={22}
            rx={8}
          />,
          <Rect
            key={`label${index}`}
            x={getOffset(index + 0.15)}
            y={33}
            width={getOffset(0.7)}
            height={10}
            rx={5}
          />,
        ])}
      </Skeleton>
    </Card>
  );
}

export function FormSkeleton({fieldCount = 3}: {fieldCount?: number}) {
  return (
    <Card>
      <Skeleton height={fieldCount * FIELD_HEIGHT - 12}>
        {range(0, fieldCount * FIELD_HEIGHT, FIELD_HEIGHT).flatMap(y => [
          <Rect key={`label${y}`} y={y + 3} width="28%" height={12} rx={6} />,
          <Rect key={`input${y}`} y={y + 24} width="100%" height={48} rx={radii.input} />,
        ])}
      </Skeleton>
    </Card>
  );
}
