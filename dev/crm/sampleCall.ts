import type {CallSummary} from '@functions/integrations/engine';

export const SAMPLE_CALL: CallSummary = {
  callId: 'c1',
  direction: 'inbound',
  from: '+14155550132',
  to: '+14155550100',
  startedAt: Date.parse('2027-01-12T10:30:00Z'),
  durationSeconds: 292,
  isAnswered: true,
  dispositionLabel: 'Sale',
  subject: 'Inbound call: Sale',
  description: 'Note: <40 seats & more\n[Dialtide call c1]',
  reference: '[Dialtide call c1]',
};

export const SAMPLE_CALL_HTML = 'Note: &lt;40 seats &amp; more<br>[Dialtide call c1]';
