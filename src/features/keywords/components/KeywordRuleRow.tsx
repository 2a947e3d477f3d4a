import {useTranslation} from 'react-i18next';

import type {KeywordRule} from '@domain';
import {SEVERITY_STYLES} from '@features/alerts';
import {Badge, ListRow} from '@shared/components';

export function KeywordRuleRow({rule, onPress}: {rule: KeywordRule; onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <ListRow
      {...SEVERITY_STYLES[rule.severity]}
      title={rule.phrase}
      subtitle={t(`keywords.saidBy.${rule.speaker}`)}
      trailing={
        rule.liveAlert && (
          <Badge tone="success" icon="bell-ring-outline" label={t('keywords.liveBadge')} />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
