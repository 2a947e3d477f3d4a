import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getStaffingProblem, hasSkills, type User} from '@domain';
import {
  Avatar,
  Banner,
  ListGroup,
  ListRow,
  MultiOptionSheet,
  Section,
  Text,
} from '@shared/components';
import {useFormField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {formatList, formatSentenceList, joinDetails} from '@shared/utils';

import {MemberSkillsSheet} from './MemberSkillsSheet';
import type {QueueForm} from '../hooks/useQueueForm';

const INITIAL_ROW_COUNT = 6;

export function MemberSection({form, users}: {form: QueueForm; users: User[]}) {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const [editedUser, setEditedUser] = useState<User | null>(null);
  const {value: memberIds, onChange, error} = useFormField(form.control, 'memberIds');
  const requiredSkills = form.watch('requiredSkills');
  const members = users.filter(({id}) => memberIds.includes(id));
  const problem = getStaffingProblem({memberIds, requiredSkills}, users);

  const formatRoleAndSkills = ({role, skills}: User) =>
    joinDetails(t(`common.roles.${role}`), formatList(skills));

  function renderMember(user: User) {
    const missingSkills = formatSentenceList(
      requiredSkills.filter(skill => !hasSkills(user, [skill])),
    );
    return (
      <ListRow
        key={user.id}
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={
          <>
            {formatRoleAndSkills(user)}
            {missingSkills ? (
              <Text color="warning">{`\n${t('queues.editor.missingSkills', {missingSkills})}`}</Text>
            ) : null}
          </>
        }
        onPress={() => setEditedUser(user)}
      />
    );
  }

  return (
    <Section
      title={t('queues.editor.members')}
      count={members.length || undefined}
      hint={members.length > 0 ? t('queues.editor.membersHint') : undefined}>
      {error ? <Banner tone="danger" message={error} /> : null}
      {problem && (
        <Banner
          tone="warning"
          title={t(`queues.staffing.${problem}.title`)}
          message={t(`queues.staffing.${problem}.message`)}
        />
      )}
      <ListGroup initialRowCount={INITIAL_ROW_COUNT}>
        <ListRow
          icon="account-multiple-plus-outline"
          title={t('queues.editor.chooseMembers')}
          onPress={picker.open}
        />
        {members.map(renderMember)}
      </ListGroup>
      <MultiOptionSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('queues.editor.members')}
        options={users.map(user => ({
          value: user.id,
          label: user.name,
          description: formatRoleAndSkills(user),
          leading: <Avatar name={user.name} />,
        }))}
        value={memberIds}
        onChange={onChange}
      />
      {editedUser && (
        <MemberSkillsSheet
          user={editedUser}
          users={users}
          requiredSkills={requiredSkills}
          onClosed={() => setEditedUser(null)}
        />
      )}
    </Section>
  );
}
