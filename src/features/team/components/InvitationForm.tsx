import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {usePlanAction} from '@core/paidFeatures';
import {usePlan} from '@core/workspace';
import {INVITATION_LIFETIME_DAYS, invitationInputSchema, listSkills} from '@domain';
import {Card, EmptyView, Screen, Section} from '@shared/components';
import {
  bindInput,
  FormMultiOptionPicker,
  FormScreen,
  FormTagInput,
  FormTextField,
  useSchemaForm,
} from '@shared/forms';

import {RoleOptions} from './RoleOptions';
import {useSendInvitation} from '../hooks/useSendInvitation';
import type {Team} from '../hooks/useTeam';

const FormRoleOptions = bindInput(RoleOptions);

export function InvitationForm({team: {users, queues, usedSeatCount}}: {team: Team}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name: planName, limits} = usePlan();
  const planAction = usePlanAction();
  const sendInvitation = useSendInvitation();
  const form = useSchemaForm({
    schema: invitationInputSchema,
    defaultValues: {
      email: '',
      role: 'agent',
      skills: [],
      queueIds: queues.length === 1 ? queues.map(({id}) => id) : [],
    },
    onSubmit: async input => {
      await sendInvitation(input);
      navigation.goBack();
    },
  });
  const {control, formState} = form;

  // The invitation in progress may be the one that takes the last seat.
  const isInProgress = formState.isDirty || formState.isSubmitting || formState.isSubmitted;
  if (usedSeatCount >= limits.seatCount && !isInProgress) {
    return (
      <Screen title={t('team.invite.title')} backButton="close">
        <EmptyView
          illustration="locked"
          title={t('team.invite.fullTitle')}
          message={t('team.invite.fullMessage', {count: limits.seatCount, planName})}
          action={planAction}
        />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={t('team.invite.title')} submitLabel={t('team.invite.submit')}>
      <Card>
        <FormTextField
          control={control}
          name="email"
          type="email"
          autoComplete="off"
          label={t('team.invite.email')}
          hint={t('team.invite.emailHint', {dayCount: INVITATION_LIFETIME_DAYS})}
        />
      </Card>
      <Section title={t('team.role')}>
        <FormRoleOptions control={control} name="role" />
      </Section>
      <Section title={t('team.routing')}>
        <Card gap="lg">
          {queues.length > 0 && (
            <FormMultiOptionPicker
              control={control}
              name="queueIds"
              label={t('team.queues')}
              placeholder={t('common.none')}
              options={queues.map(({id, name}) => ({value: id, label: name}))}
            />
          )}
          <FormTagInput
            control={control}
            name="skills"
            label={t('team.skills')}
            placeholder={t('team.skillPlaceholder')}
            suggestions={listSkills(users)}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
