import {useTranslation} from 'react-i18next';

import {useAsyncAction, useCommand} from '@core/data';
import {useServices} from '@core/services';
import {useHasRole} from '@core/session';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {Call} from '@domain';
import {IconButton} from '@shared/components';

import {formatSharedCall} from '../services/callMetadata';

export function CallHeaderActions({call}: {call: Call}) {
  const {t} = useTranslation();
  const {files} = useServices();
  const {timezone} = useWorkspace();
  const {dispositions} = useWorkspaceSettings();
  const isSupervisor = useHasRole('supervisor');
  const setFlagged = useCommand('setCallFlagged');
  const share = useAsyncAction(() =>
    files.shareText(formatSharedCall(call, timezone, dispositions)),
  );
  const {id: callId, flagged} = call;

  return (
    <>
      {isSupervisor && (
        <IconButton
          icon={flagged ? 'flag' : 'flag-outline'}
          color={flagged ? 'danger' : 'text'}
          label={t(flagged ? 'callDetail.unflag' : 'callDetail.flag')}
          isLoading={setFlagged.isPending}
          onPress={() => setFlagged.execute({callId, isFlagged: !flagged})}
        />
      )}
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => share.execute()}
      />
    </>
  );
}
