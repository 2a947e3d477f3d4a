import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getErrorMessage} from '@shared/i18n';
import {radii, spacing, useTheme, type Tone} from '@shared/theme';

import type {ButtonAction} from '../buttons/Button';
import {IconButton} from '../buttons/IconButton';
import {LinkButton} from '../buttons/LinkButton';
import {Column, Row} from '../primitives/Flex';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';

/** Hex alpha suffix. Without a border, some tints are indistinguishable from the background. */
const BORDER_ALPHA = '33';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  accent: 'creation-outline',
  neutral: 'information-outline',
};

interface BannerProps {
  title?: string;
  message?: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({title, message, tone = 'primary', icon, action, onDismiss}: BannerProps) {
  const {t} = useTranslation();
  const {tints, indicators} = useTheme();
  const borderColor = indicators[tone] + BORDER_ALPHA;
  const isUrgent = tone === 'warning' || tone === 'danger';
  return (
    <Row style={[styles.banner, {backgroundColor: tints[tone], borderColor}]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <Row flex={1} gap="sm" isWrapping>
        <Column
          accessible
          role={isUrgent ? 'alert' : 'status'}
          aria-live="polite"
          gap="xxs"
          style={styles.text}>
          {title ? (
            <Text variant="title" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <LinkButton {...action} tone={tone} size="small" />}
      </Row>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={tone}
          size={24}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

/** Shows why an action failed. Renders nothing without an error. */
export function ErrorBanner({error, onRetry}: {error: unknown; onRetry?: () => void}) {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  banner: {padding: spacing.md - 1, borderWidth: 1, borderRadius: radii.card},
  // The action wraps below the text when less than flexBasis remains beside it.
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 190},
});
