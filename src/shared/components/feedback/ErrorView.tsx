import {useTranslation} from 'react-i18next';

import {getErrorMessage, hasErrorCode} from '@shared/i18n';

import {EmptyView} from './EmptyView';
import {IconButton} from '../buttons/IconButton';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';

export interface ErrorViewProps {
  error: unknown;
  onRetry?: () => void;
  isCompact?: boolean;
}

function getErrorPresentation(error: unknown) {
  if (hasErrorCode(error, 'offline')) {
    return {illustration: 'offline', titleKey: 'common.states.offlineTitle'} as const;
  }
  if (hasErrorCode(error, 'permissionDenied') || hasErrorCode(error, 'featureNotInPlan')) {
    return {illustration: 'locked', titleKey: 'common.states.refusedTitle'} as const;
  }
  if (hasErrorCode(error, 'notFound')) {
    return {illustration: 'search', titleKey: 'common.states.notFoundTitle'} as const;
  }
  return {illustration: 'error', titleKey: 'common.states.errorTitle'} as const;
}

export function ErrorView({error, onRetry, isCompact}: ErrorViewProps) {
  const {t} = useTranslation();
  const {illustration, titleKey} = getErrorPresentation(error);
  return (
    <EmptyView
      illustration={illustration}
      title={t(titleKey)}
      message={getErrorMessage(error)}
      action={onRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      isCompact={isCompact}
    />
  );
}

/** A one-row card, for a screen on which several sections can fail at once. */
export function ErrorCard({error, onRetry}: Omit<ErrorViewProps, 'isCompact'>) {
  const {t} = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <ListGroup>
      <ListRow
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'neutral' : 'danger'}
        title={t(getErrorPresentation(error).titleKey)}
        subtitle={getErrorMessage(error)}
        action={
          onRetry && (
            <IconButton
              icon="refresh"
              label={t('common.retry')}
              variant="tinted"
              onPress={onRetry}
            />
          )
        }
      />
    </ListGroup>
  );
}
