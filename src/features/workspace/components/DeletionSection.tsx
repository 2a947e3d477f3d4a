import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {exitWorkspace} from '@core/session';
import {useAppDispatch} from '@core/store';
import {useUsers, useWorkspace} from '@core/workspace';
import {Banner, ListGroup, ListRow, Section, Sheet} from '@shared/components';
import {FormTextField, SubmitButton, useSchemaForm} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {getErrorMessage} from '@shared/i18n';

export function DeletionSection() {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const hasOtherMembers = (useUsers().data?.length ?? 0) > 1;
  const sheet = useDisclosure();
  const dispatch = useAppDispatch();
  const form = useSchemaForm({
    schema: z.object({
      name: z
        .string()
        .trim()
        .refine(text => text === name, 'workspace.delete.mismatch'),
    }),
    defaultValues: {name: ''},
    onSubmit: () => dispatch(exitWorkspace('deleteWorkspace')),
  });

  return (
    <Section
      title={t('workspace.delete.section')}
      hint={hasOtherMembers ? getErrorMessage({code: 'workspaceHasMembers'}) : undefined}>
      <ListGroup>
        <ListRow
          icon="delete-outline"
          title={t('workspace.delete.action')}
          isDestructive
          isDisabled={hasOtherMembers}
          onPress={sheet.open}
        />
      </ListGroup>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onClosed={() => form.reset()}
        title={t('workspace.delete.action')}
        footer={<SubmitButton form={form} variant="danger" label={t('workspace.delete.submit')} />}>
        <Banner tone="danger" message={t('workspace.delete.warning')} />
        <FormTextField
          control={form.control}
          name="name"
          type="identifier"
          label={t('workspace.delete.label', {name})}
        />
      </Sheet>
    </Section>
  );
}
