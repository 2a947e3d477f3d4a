import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {Section, SegmentedControl} from '@shared/components';

import {ContactCalls} from './ContactCalls';
import {ContactMessages} from './ContactMessages';

export function ContactActivity({phone}: {phone: string}) {
  const {t} = useTranslation();
  const canReadAllCalls = useHasRole('supervisor');
  const [segment, setSegment] = useState<'calls' | 'messages'>('calls');

  return (
    <Section title={t('contacts.activity.label')}>
      <SegmentedControl
        label={t('contacts.activity.label')}
        options={[
          {
            value: 'calls',
            label: t(canReadAllCalls ? 'contacts.activity.calls' : 'contacts.activity.ownCalls'),
          },
          {value: 'messages', label: t('contacts.activity.messages')},
        ]}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'calls' ? <ContactCalls phone={phone} /> : <ContactMessages phone={phone} />}
    </Section>
  );
}
