import {useTranslation} from 'react-i18next';

import {useHasPaidFeature} from '@core/workspace';
import {
  getCrmSystemInfo,
  normalizePhone,
  type Call,
  type CrmLookup,
  type Integration,
} from '@domain';
import {Caption, Card, Column, Icon, LinkButton, Row, Spinner, Text} from '@shared/components';
import {formatSentenceList} from '@shared/utils';

import {CrmRecordCard, type CrmCardOptions} from './CrmRecordCard';
import {useActiveIntegrations} from '../hooks/useActiveIntegrations';
import {useCrmLookups} from '../hooks/useCrmLookups';

interface LookupCardsProps extends CrmCardOptions {
  phone: string;
  integrations: Integration[];
}

function LookupCards({phone, integrations, variant, contactName}: LookupCardsProps) {
  const {t} = useTranslation();
  const {results, requestLookup} = useCrmLookups(phone, integrations);
  const hasState = (state: CrmLookup['state']) => results.some(result => result.state === state);
  const formatSystemNames = (state: CrmLookup['state']) =>
    formatSentenceList(
      results
        .filter(result => result.state === state)
        .map(({system}) => getCrmSystemInfo(system).name),
    );

  return (
    <>
      {results.map(
        ({system, record}) =>
          record && (
            <CrmRecordCard
              key={system}
              system={system}
              phone={phone}
              record={record}
              variant={variant}
              contactName={contactName}
            />
          ),
      )}
      {hasState('pending') && !hasState('found') && (
        <Card variant={variant}>
          <Row>
            <Spinner />
            <Caption>
              {t('integrations.card.pending', {names: formatSystemNames('pending')})}
            </Caption>
          </Row>
        </Card>
      )}
      {hasState('unavailable') && (
        <Card variant={variant}>
          <Row>
            <Icon name="cloud-off-outline" color="warning" />
            <Column accessible role="status" flex={1} gap="xxs">
              <Text variant="title">{t('integrations.card.unavailable')}</Text>
              <Caption>
                {t('integrations.card.unavailableDetail', {
                  names: formatSystemNames('unavailable'),
                })}
              </Caption>
            </Column>
            <LinkButton label={t('common.retry')} onPress={requestLookup} />
          </Row>
        </Card>
      )}
      {results.every(({state}) => state === 'notFound') && (
        <Card variant={variant}>
          <Row>
            <Icon name="account-search-outline" color="textSecondary" />
            <Caption>
              {t('integrations.card.notFound', {names: formatSystemNames('notFound')})}
            </Caption>
          </Row>
        </Card>
      )}
    </>
  );
}

/** The customer's records in the connected systems. Renders nothing if none is connected. */
export function CrmCard({phone, ...options}: CrmCardOptions & {phone: string | null}) {
  const {data: integrations = []} = useActiveIntegrations();
  const isInPlan = useHasPaidFeature('integrations');
  const validPhone = phone && normalizePhone(phone);
  if (!validPhone || !isInPlan || integrations.length === 0) {
    return null;
  }
  return (
    <LookupCards key={validPhone} phone={validPhone} integrations={integrations} {...options} />
  );
}

export function CallCrmCard({call}: {call: Call}) {
  return <CrmCard phone={call.customerPhone} contactName={call.contactName} />;
}
