import {useTranslation} from 'react-i18next';

import {ListGroup, Section, SwitchRow} from '@shared/components';

import {useWorkspaceField} from '../hooks/useWorkspaceField';

export function RecordingSection() {
  const {t} = useTranslation();
  const {value: recording, isDisabled, onChange} = useWorkspaceField('recording');
  return (
    <Section title={t('workspace.recording.title')} hint={t('workspace.recording.hint')}>
      <ListGroup>
        <SwitchRow
          icon="record-circle-outline"
          tone="danger"
          title={t('workspace.recording.isEnabled')}
          value={recording.isEnabled}
          isDisabled={isDisabled}
          onChange={isEnabled => onChange({...recording, isEnabled})}
        />
        <SwitchRow
          icon="bullhorn-outline"
          tone="warning"
          title={t('workspace.recording.playsNotice')}
          value={recording.playsNotice}
          isDisabled={isDisabled || !recording.isEnabled}
          onChange={playsNotice => onChange({...recording, playsNotice})}
        />
      </ListGroup>
    </Section>
  );
}
