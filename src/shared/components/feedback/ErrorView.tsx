import {useTranslation} from 'react-i18next';

import {getErrorMessage, hasErrorCode, i18n} from '@shared/i18n';

import {EmptyView} from './EmptyView';
import type {IllustrationName} from './Illustration';
import {LinkButton} from '../buttons/LinkButton';
import {IconTile} from '../display/IconTile';
import {Card} from '../layout/Card';
import {Column, Row} from '../primitives/Flex';
import {Text} from '../primitives/Text';

export interface ErrorViewProps {
  error: unknown;
  onRetry?: () => void;
  isCompact?: boolean;
}

function describeError(error: unknown): {
  illustration: IllustrationName;
  title: string;
  message: string;
} {
  // A server outage has this code too, so the text does not blame the device's connection.
  if (hasErrorCode(error, 'offline')) {
    return {
      illustration: 'offline',
      title: i18n.t('common.states.unreachableTitle'),
      message: i18n.t('common.states.unreachableMessage'),
    };
  }
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'permissionDenied') || hasErrorCode(error, 'featureNotInPlan')) {
    return {illustration: 'locked', title: i18n.t('common.states.refusedTitle'), message};
  }
  if (hasErrorCode(error, 'notFound')) {
    return {illustration: 'search', title: i18n.t('common.states.notFoundTitle'), message};
  }
  return {illustration: 'error', title: i18n.t('common.states.errorTitle'), message};
}

export function ErrorView({error, onRetry, isCompact}: ErrorViewProps) {
  const {t} = useTranslation();
  return (
    <EmptyView
      {...describeError(error)}
      action={onRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      isCompact={isCompact}
    />
  );
}

/** For a screen on which several sections can fail at once. Retry stays clear of a floating button. */
export function ErrorCard({error, onRetry}: Omit<ErrorViewProps, 'isCompact'>) {
  const {t} = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <Card>
      <Row>
        <IconTile
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tone={isOffline ? 'neutral' : 'danger'}
        />
        <Column flex={1} gap="xxs" align="flex-start">
          <Text variant="title">{describeError(error).title}</Text>
          {onRetry && <LinkButton label={t('common.retry')} size="small" onPress={onRetry} />}
        </Column>
      </Row>
    </Card>
  );
}
