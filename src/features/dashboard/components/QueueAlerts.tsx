import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {useQueues} from '@core/workspace';
import type {Queue} from '@domain';
import {useDisclosure} from '@shared/hooks';

import {AddAgentSheet} from './AddAgentSheet';
import {OverTargetBanners} from './OverTargetBanners';

/** An admin adds an agent straight from the banner. A supervisor opens the queue. */
export function QueueAlerts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const sheet = useDisclosure();
  const [sheetQueueId, setSheetQueueId] = useState<string | null>(null);
  const sheetQueue = useQueues().data?.find(({id}) => id === sheetQueueId);

  function openSheet(queueId: string) {
    setSheetQueueId(queueId);
    sheet.open();
  }

  function getAction({id: queueId}: Queue) {
    return isAdmin
      ? {label: t('dashboard.addAgent.action'), onPress: () => openSheet(queueId)}
      : {
          label: t('dashboard.overTarget.view'),
          onPress: () => navigation.navigate('QueueDetail', {queueId}),
        };
  }

  return (
    <>
      <OverTargetBanners getAction={getAction} />
      {sheetQueue && (
        <AddAgentSheet queue={sheetQueue} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}
