import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useDatabase} from '@core/data';
import {useCurrentUser, useWorkspace} from '@core/workspace';
import {nameSchema} from '@domain';
import {Avatar, Badge, Caption, Card, Column, Icon, Row, Text} from '@shared/components';
import {FormSheet, FormTextField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {joinDetails} from '@shared/utils';

const profileSchema = z.object({name: nameSchema});

export function ProfileCard() {
  const {t} = useTranslation();
  const database = useDatabase();
  const {id, name, email, role} = useCurrentUser();
  const workspaceName = useWorkspace().name;
  const sheet = useDisclosure();
  return (
    <>
      <Card onPress={sheet.open}>
        <Row gap="lg">
          <Avatar name={name} size={60} />
          <Column flex={1} gap="xs">
            <Text variant="header">{name}</Text>
            <Caption numberOfLines={1}>{email}</Caption>
            <Row>
              <Badge tone="primary" label={joinDetails(t(`common.roles.${role}`), workspaceName)} />
            </Row>
          </Column>
          <Icon name="pencil-outline" size={20} color="textSecondary" label={t('common.edit')} />
        </Row>
      </Card>
      {sheet.isOpen && (
        <FormSheet
          title={t('settings.profile.title')}
          subtitle={email}
          leading={<Avatar name={name} />}
          schema={profileSchema}
          defaultValues={{name}}
          submitLabel={t('common.save')}
          onSubmit={profile => database.updateDocument('users', id, profile)}
          onClosed={sheet.close}>
          {({control}) => (
            <FormTextField
              control={control}
              name="name"
              type="name"
              label={t('settings.profile.name')}
              hint={t('settings.profile.nameHint', {workspaceName})}
            />
          )}
        </FormSheet>
      )}
    </>
  );
}
