import {useTranslation} from 'react-i18next';

import {Screen} from '@shared/components';

import {DeletionSection} from '../components/DeletionSection';
import {GeneralSection} from '../components/GeneralSection';
import {OutboundSection} from '../components/OutboundSection';
import {RecordingSection} from '../components/RecordingSection';

export function WorkspaceSettingsScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('workspace.title')}>
      <GeneralSection />
      <RecordingSection />
      <OutboundSection />
      <DeletionSection />
    </Screen>
  );
}
