import {useTranslation} from 'react-i18next';

import {useCommandQuery} from '@core/data';
import type {RouteProps} from '@core/registry';
import {ListGroup, ListRow, ListSkeleton, QueryView, Screen, Section} from '@shared/components';

import {ConfirmIdentitySheet} from '../components/ConfirmIdentitySheet';
import {EmailSection} from '../components/EmailSection';
import {PasskeySection} from '../components/PasskeySection';
import {PhoneSection} from '../components/PhoneSection';
import {useIdentityConfirmation} from '../hooks/useIdentityConfirmation';

const SKELETON_SECTIONS = [
  {titleKey: 'accounts.methods.emailSection', rowCount: 2},
  {titleKey: 'accounts.phone.section', rowCount: 1},
  {titleKey: 'accounts.passkey.section', rowCount: 1},
] as const;

function MethodsSkeleton() {
  const {t} = useTranslation();
  return SKELETON_SECTIONS.map(({titleKey, rowCount}) => (
    <Section key={titleKey} title={t(titleKey)}>
      <ListSkeleton rowCount={rowCount} />
    </Section>
  ));
}

export function SignInMethodsScreen({navigation}: RouteProps<'SignInMethods'>) {
  const {t} = useTranslation();
  const query = useCommandQuery('getSignInMethods', {});
  const {runAfterConfirmation, sheetProps} = useIdentityConfirmation();
  const actions = {runAfterConfirmation, onChanged: query.retry};

  return (
    <Screen title={t('accounts.methods.title')} onRefresh={query.retry}>
      <QueryView query={query} skeleton={<MethodsSkeleton />}>
        {methods => (
          <>
            <EmailSection methods={methods} {...actions} />
            <PhoneSection methods={methods} {...actions} />
            <PasskeySection methods={methods} {...actions} />
            <Section title={t('accounts.methods.accountSection')}>
              <ListGroup>
                <ListRow
                  icon="account-remove-outline"
                  title={t('accounts.deletion.title')}
                  isDestructive
                  hasChevron
                  onPress={() => navigation.navigate('DeleteAccount')}
                />
              </ListGroup>
            </Section>
            <ConfirmIdentitySheet {...sheetProps} hasPassword={methods.hasPassword} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
