import {useTranslation} from 'react-i18next';

import {useAccount} from '@core/session';
import {ErrorBanner, ListGroup, ListRow, Spinner} from '@shared/components';

import {AuthLayout} from '../components/AuthLayout';
import {PromptRow} from '../components/PromptRow';
import {ResendRow} from '../components/ResendRow';
import {SignOutLink} from '../components/SignOutLink';
import {useEmailVerification} from '../hooks/useEmailVerification';

export function VerifyEmailScreen() {
  const {t} = useTranslation();
  const email = useAccount()?.email;
  const {sentAt, sendEmail, sendFirstEmail, firstEmailError} = useEmailVerification();

  return (
    <AuthLayout title={t('auth.verifyEmail.title')} subtitle={t('auth.verifyEmail.subtitle')}>
      {firstEmailError ? (
        <ErrorBanner error={firstEmailError} onRetry={sendFirstEmail} />
      ) : (
        <ListGroup variant="outlined">
          <ListRow
            icon="email-outline"
            title={t(sentAt ? 'auth.verifyEmail.sent' : 'auth.verifyEmail.sending')}
            subtitle={email}
            trailing={<Spinner />}
          />
        </ListGroup>
      )}
      {sentAt > 0 && <ResendRow sentAt={sentAt} onResend={sendEmail} />}
      <PromptRow prompt={t('auth.verifyEmail.wrongEmail')}>
        <SignOutLink />
      </PromptRow>
    </AuthLayout>
  );
}
