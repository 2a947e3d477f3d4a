import {useEffect} from 'react';

import {useServices} from '@core/services';
import {useAccount} from '@core/session';
import {useAppSelector} from '@core/store';
import {WorkspaceProvider} from '@core/workspace';
import {VerifyEmailScreen, WorkspaceLoadingScreen} from '@features/auth';

import {FeatureStack} from './FeatureStack';
import {ScreenBoundary} from './ScreenBoundary';
import {WorkspaceNavigator} from './WorkspaceNavigator';

function SessionNavigator() {
  const account = useAccount();
  const claims = useAppSelector(state => state.session.claims);

  if (account && !account.isEmailVerified) {
    return <VerifyEmailScreen />;
  }
  if (!account || !claims) {
    const access = account ? 'signedIn' : 'signedOut';
    return <FeatureStack key={access} access={access} />;
  }
  return (
    <WorkspaceProvider
      key={claims.workspaceId}
      userId={account.id}
      claims={claims}
      renderFallback={({error, retry}) => <WorkspaceLoadingScreen error={error} onRetry={retry} />}>
      <WorkspaceNavigator />
    </WorkspaceProvider>
  );
}

export function RootNavigator() {
  const {device} = useServices();
  const isRestored = useAppSelector(state => state.session.isRestored);

  useEffect(() => {
    if (isRestored) {
      void device.hideSplashScreen();
    }
  }, [device, isRestored]);

  return <ScreenBoundary routeName="Root">{isRestored && <SessionNavigator />}</ScreenBoundary>;
}
