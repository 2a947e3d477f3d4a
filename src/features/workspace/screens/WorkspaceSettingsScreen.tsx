import {useTranslation} from 'react-i18next';

import {ListGroup, Screen} from '@shared/components';

import {DeleteWorkspaceRow} from '../components/DeleteWorkspaceRow';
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
      <ListGroup>
        <DeleteWorkspaceRow />
      </ListGroup>
    </Screen>
  );
}
