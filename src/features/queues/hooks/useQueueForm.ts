import {useNavigation} from '@react-navigation/native';
import {difference, intersection, isEqual, pickBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useDatabase, useSendCommand} from '@core/data';
import {
  DEFAULT_QUEUE_SETTINGS,
  getQueueProblem,
  listVoiceNumbers,
  queueSettingsSchema,
  type PhoneNumber,
  type Queue,
  type TargetDirectory,
} from '@domain';
import {useToast} from '@shared/components';
import {useSchemaForm} from '@shared/forms';

const queueFormSchema = queueSettingsSchema.extend({numberIds: z.array(z.string())});
type QueueFormValues = z.infer<typeof queueFormSchema>;

export interface QueueFormOptions {
  /** Undefined for a new queue. */
  queue: Queue | undefined;
  numbers: PhoneNumber[];
  directory: TargetDirectory;
}

/** A lone admin is a member, and the first queue takes the numbers that ring nowhere. */
function getNewQueueValues(numberIds: string[], {queues, users}: TargetDirectory): QueueFormValues {
  return {
    ...DEFAULT_QUEUE_SETTINGS,
    name: '',
    memberIds: users.length === 1 ? users.map(({id}) => id) : [],
    numberIds: queues.length === 0 ? numberIds : [],
  };
}

export function useQueueForm({queue, numbers, directory}: QueueFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const [queueId] = useState(() => queue?.id ?? database.createDocumentId());
  const [unassignedNumbers] = useState(() =>
    listVoiceNumbers(numbers).filter(({assignedTo}) => !assignedTo),
  );
  const unassignedNumberIds = unassignedNumbers.map(({id}) => id);
  const [initialValues] = useState<QueueFormValues>(() =>
    queue ? {...queue, numberIds: []} : getNewQueueValues(unassignedNumberIds, directory),
  );

  async function saveQueue({numberIds, memberIds: chosenIds, ...settings}: QueueFormValues) {
    // A chosen user may have left the workspace since.
    const userIds = directory.users.map(({id}) => id);
    const memberIds = intersection(chosenIds, userIds);
    if (queue) {
      await sendCommand('updateQueue', {
        queueId,
        changes: pickBy(settings, (value, key) => !isEqual(value, initialValues[key])),
        addedMemberIds: difference(memberIds, initialValues.memberIds),
        removedMemberIds: difference(initialValues.memberIds, memberIds),
      });
    } else {
      await sendCommand('createQueue', {queueId, settings: {...settings, memberIds}, numberIds});
    }
    toast.showSuccess(t('queues.editor.saved'));
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: queueFormSchema.refine(
      values => getQueueProblem({...values, id: queueId}, directory.queues) !== 'queueNameTaken',
      {path: ['name'], error: 'queueNameTaken'},
    ),
    defaultValues: initialValues,
    onSubmit: saveQueue,
  });
  return {...form, queueId, unassignedNumbers};
}

export type QueueForm = ReturnType<typeof useQueueForm>;
