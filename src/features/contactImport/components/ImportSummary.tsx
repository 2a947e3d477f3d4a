import {useTranslation} from 'react-i18next';

import {Caption, Card, Column, Divider, IconTile, Stat, StatRow, Text} from '@shared/components';
import {formatCount, joinDetails} from '@shared/utils';

import type {ImportResult} from '../hooks/useImportRun';

export function ImportSummary({result}: {result: ImportResult}) {
  const {t} = useTranslation();
  const {contacts, addedCount, updatedCount, unchangedCount, duplicateCount} = result;
  const rejectedCount = result.rejectedRows.length;
  const optOutCount = contacts.filter(({optOutSms}) => optOutSms).length;
  const hasContacts = contacts.length > 0;
  const details = joinDetails(
    unchangedCount > 0 && t('contactImport.result.unchanged', {count: unchangedCount}),
    duplicateCount > 0 && t('contactImport.result.duplicates', {count: duplicateCount}),
    optOutCount > 0 && t('contactImport.result.optOuts', {count: optOutCount}),
  );

  return (
    <Card gap="lg">
      <Column gap="sm" align="center">
        <IconTile
          isRound
          size={56}
          icon={hasContacts ? 'check' : 'alert-outline'}
          tone={hasContacts ? 'success' : 'warning'}
        />
        <Text role="heading" variant="figure" align="center">
          {t(hasContacts ? 'contactImport.result.title' : 'contactImport.result.emptyTitle')}
        </Text>
        {details ? <Caption align="center">{details}</Caption> : null}
      </Column>
      <Divider />
      <StatRow>
        <Stat
          value={formatCount(addedCount)}
          label={t('contactImport.result.added')}
          tone={addedCount > 0 ? 'success' : undefined}
        />
        <Stat value={formatCount(updatedCount)} label={t('contactImport.result.updated')} />
        <Stat
          value={formatCount(rejectedCount)}
          label={t('contactImport.result.rejected')}
          tone={rejectedCount > 0 ? 'danger' : undefined}
        />
      </StatRow>
    </Card>
  );
}
