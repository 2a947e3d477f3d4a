import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useSession} from '@core/session';
import {useWorkspace} from '@core/workspace';
import {findKeywordHits, type Alert} from '@domain';
import {
  Badge,
  Button,
  Caption,
  Card,
  CardHeader,
  Column,
  HighlightedText,
  IconTile,
  Row,
} from '@shared/components';
import {formatTimeOfDay, getFirstName, joinDetails} from '@shared/utils';

import {useAlertCall} from '../hooks/useAlertCall';
import {formatAlertHeadline, formatAlertParties, SEVERITY_STYLES} from '../services/formatAlert';

export function AlertRow({alert}: {alert: Alert}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {timezone} = useWorkspace();
  const acknowledge = useCommand('acknowledgeAlerts');
  const {isLive, openCall} = useAlertCall(alert);
  const {severity, excerpt, acknowledgedBy} = alert;

  return (
    <Column padding="lg">
      <CardHeader
        leading={<IconTile {...SEVERITY_STYLES[severity]} />}
        title={formatAlertHeadline(alert, userId)}
        subtitle={joinDetails(
          formatTimeOfDay(alert.raisedAt, timezone),
          severity === 'critical' && t('alerts.severities.critical'),
          formatAlertParties(alert),
        )}
        trailing={isLive && <Badge tone="success" dotTone="success" label={t('alerts.live')} />}
      />
      <Card variant="inset" padding="md">
        <HighlightedText text={excerpt} ranges={findKeywordHits(excerpt, [alert.phrase])} />
      </Card>
      <Row gap="sm" isWrapping>
        <Button
          size="small"
          variant="tinted"
          label={t(isLive ? 'alerts.monitor' : 'alerts.review')}
          onPress={openCall}
        />
        {acknowledgedBy ? (
          <Caption>{t('alerts.acknowledgedBy', {name: getFirstName(acknowledgedBy.name)})}</Caption>
        ) : (
          <Button
            size="small"
            variant="outline"
            label={t('alerts.acknowledge')}
            isLoading={acknowledge.isPending}
            onPress={() => acknowledge.execute({alertIds: [alert.id]})}
          />
        )}
      </Row>
    </Column>
  );
}
