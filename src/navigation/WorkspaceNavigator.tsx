import {useNotificationRouting} from '@core/notify';
import {FeatureSlot} from '@core/registry';
import {useSession} from '@core/session';
import {ScreenBannersContext} from '@shared/components';

import {ConnectionBar} from './ConnectionBar';
import {FeatureStack} from './FeatureStack';

const globalBanners = (
  <>
    <ConnectionBar />
    <FeatureSlot name="globalBanner" />
  </>
);

function WorkspaceBackground() {
  useNotificationRouting();
  return <FeatureSlot name="background" />;
}

export function WorkspaceNavigator() {
  const {role} = useSession();
  return (
    <ScreenBannersContext value={globalBanners}>
      <FeatureStack access={role}>
        <WorkspaceBackground />
      </FeatureStack>
    </ScreenBannersContext>
  );
}
