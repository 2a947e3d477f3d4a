import {FeatureSlot} from '@core/registry';
import {useCurrentUser, useWorkspace} from '@core/workspace';
import {PresenceBanners, StatusControl} from '@features/presence';
import {Avatar, Card, Screen} from '@shared/components';

import {Greeting} from '../components/Greeting';

export function AgentHomeScreen() {
  const user = useCurrentUser();
  const workspace = useWorkspace();
  return (
    <Screen
      title={workspace.name}
      trailing={<Avatar name={user.name} size={32} />}
      floatingAction={<FeatureSlot name="floatingAction" />}>
      <Greeting />
      <Card>
        <StatusControl />
        <FeatureSlot name="homeFigures" />
      </Card>
      <PresenceBanners />
      <FeatureSlot name="homeSection" />
    </Screen>
  );
}
