import {orderBy, sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {OFFERED_OUTCOMES, sumDispositionCounts, type KpiSelection} from '@domain';
import {getDispositionLabel} from '@features/history';
import {ListGroup, ListRow, Section} from '@shared/components';
import type {Tone} from '@shared/theme';
import {formatCount, formatPercent} from '@shared/utils';

import {BarRow} from './BarRow';
import type {KpiReport} from '../hooks/useKpiReport';
import {useOpenKpiCalls} from '../hooks/useOpenKpiCalls';

const OUTCOME_TONES = {
  answered: 'primary',
  missed: 'danger',
  abandoned: 'warning',
  callback: 'accent',
  overflow: 'neutral',
} as const;

const UNOFFERED_ROWS = [
  {category: 'outbound', counter: 'outboundHandledCount', icon: 'phone-outgoing-outline'},
  {category: 'menuHangup', counter: 'menuHangupCount', icon: 'phone-hangup-outline'},
  {category: 'afterHours', counter: 'afterHoursCount', icon: 'weather-night'},
  {category: 'unqueued', counter: 'unqueuedCount', icon: 'voicemail'},
] as const;

interface Share {
  label: string;
  count: number;
  tone: Tone;
  selection: KpiSelection;
}

function ShareSection({
  title,
  shares,
  report,
}: {
  title: string;
  shares: Share[];
  report: KpiReport;
}) {
  const openCalls = useOpenKpiCalls(report);
  const totalCount = sumBy(shares, ({count}) => count);
  if (totalCount === 0) {
    return null;
  }
  return (
    <Section title={title} count={totalCount}>
      <ListGroup>
        {shares
          .filter(({count}) => count > 0)
          .map(({label, count, tone, selection}) => (
            <BarRow
              key={JSON.stringify(selection)}
              title={label}
              value={formatCount(count)}
              valueDetail={formatPercent(count / totalCount)}
              ratio={count / totalCount}
              tone={tone}
              onPress={() => openCalls(selection)}
            />
          ))}
      </ListGroup>
    </Section>
  );
}

function UnofferedSection({report}: {report: KpiReport}) {
  const {t} = useTranslation();
  const openCalls = useOpenKpiCalls(report);
  const rows = UNOFFERED_ROWS.filter(({counter}) => report.counters[counter] > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('insights.results.unofferedTitle')}
      hint={t('insights.results.unofferedHint')}>
      <ListGroup>
        {rows.map(({category, counter, icon}) => (
          <ListRow
            key={category}
            icon={icon}
            tone="neutral"
            title={t(`insights.categories.${category}`)}
            value={formatCount(report.counters[counter])}
            onPress={() => openCalls({category})}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** How the report's calls ended, and the dispositions that agents saved. Each row opens its calls. */
export function OutcomeSections({report}: {report: KpiReport}) {
  const {t} = useTranslation();
  const {dispositions} = useWorkspaceSettings();
  const outcomeShares = OFFERED_OUTCOMES.map<Share>(category => ({
    label: t(`insights.categories.${category}`),
    count: report.counters[`${category}Count`],
    tone: OUTCOME_TONES[category],
    selection: {category},
  }));
  const dispositionShares = Object.entries(sumDispositionCounts(report.days)).map<Share>(
    ([dispositionId, count = 0]) => ({
      label: getDispositionLabel(dispositions, dispositionId),
      count,
      tone: dispositions.find(({id}) => id === dispositionId)?.isConversion ? 'success' : 'primary',
      selection: {dispositionId},
    }),
  );
  return (
    <>
      <ShareSection title={t('insights.results.title')} shares={outcomeShares} report={report} />
      <ShareSection
        title={t('insights.results.dispositionTitle')}
        shares={orderBy(dispositionShares, ['count', 'label'], ['desc', 'asc'])}
        report={report}
      />
      <UnofferedSection report={report} />
    </>
  );
}
