import {clamp} from 'es-toolkit';
import type {ViewProps} from 'react-native';

import type {Tone} from '@shared/theme';
import {isFiniteNumber} from '@shared/utils';

export interface ProgressProps {
  /** From 0 to 1. Null draws only the track. */
  progress: number | null;
  /** Read by screen readers and not drawn. */
  label: string;
  tone?: Tone;
}

export function clampProgress(progress: number | null): number {
  return isFiniteNumber(progress) ? clamp(progress, 0, 1) : 0;
}

export function getProgressAccessibilityProps(label: string, progress: number | null): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
