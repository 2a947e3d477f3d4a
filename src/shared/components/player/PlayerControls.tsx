import {clamp} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {SECOND_MS} from '@domain';
import {formatDuration} from '@shared/utils';

import {SKIP_DURATION_MS, Waveform, type WaveformProps} from './Waveform';
import {Chip} from '../buttons/Chip';
import {IconButton} from '../buttons/IconButton';
import {Column, Row} from '../primitives/Flex';
import {Caption} from '../primitives/Text';

const PLAYBACK_RATES = [1, 1.5, 2] as const;
/** The window width, at the default font scale, from which the time fits beside the buttons. */
const INLINE_TIME_MIN_WIDTH = 390;

interface PlayerControlsProps extends WaveformProps {
  isPlaying: boolean;
  isLoading?: boolean;
  rate: number;
  onTogglePlay: () => void;
  onChangeRate: (rate: (typeof PLAYBACK_RATES)[number]) => void;
}

export function PlayerControls({
  isPlaying,
  isLoading,
  rate,
  onTogglePlay,
  onChangeRate,
  onSeek,
  ...waveformProps
}: PlayerControlsProps) {
  const {t} = useTranslation();
  const {positionMs, durationMs} = waveformProps;
  const nextRate = PLAYBACK_RATES.find(candidate => candidate > rate) ?? PLAYBACK_RATES[0];
  const seekTo = (targetMs: number) => onSeek(clamp(Math.round(targetMs), 0, durationMs));
  const {width, fontScale} = useWindowDimensions();
  const isTimeInline = width / fontScale >= INLINE_TIME_MIN_WIDTH;
  const timeLabel = (
    <Caption isTabular>
      {formatDuration(positionMs / SECOND_MS)} / {formatDuration(durationMs / SECOND_MS)}
    </Caption>
  );
  return (
    <Column gap="sm">
      <Waveform {...waveformProps} onSeek={seekTo} />
      {!isTimeInline && timeLabel}
      <Row gap="xs">
        <Row flex={1}>{isTimeInline && timeLabel}</Row>
        <IconButton
          icon="rewind-10"
          label={t('common.player.rewind')}
          onPress={() => seekTo(positionMs - SKIP_DURATION_MS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'common.player.pause' : 'common.player.play')}
          variant="filled"
          size={48}
          isLoading={isLoading}
          onPress={onTogglePlay}
        />
        <IconButton
          icon="fast-forward-10"
          label={t('common.player.forward')}
          onPress={() => seekTo(positionMs + SKIP_DURATION_MS)}
        />
        <Row flex={1} justify="flex-end">
          <Chip
            label={`${rate}×`}
            aria-label={t('common.player.speed', {rate})}
            onPress={() => onChangeRate(nextRate)}
          />
        </Row>
      </Row>
    </Column>
  );
}
