import type {Disposition, LeadAttempt} from '@domain';
import {getDispositionLabel} from '@features/history';
import {i18n} from '@shared/i18n';

export function formatAttemptResult(
  {result, disposition}: LeadAttempt,
  dispositions: Disposition[],
): string {
  return disposition === null
    ? i18n.t(`dialer.leads.results.${result}`)
    : getDispositionLabel(dispositions, disposition);
}
