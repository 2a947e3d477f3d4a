import {useTranslation} from 'react-i18next';

import {PermissionBanner} from '@features/presence';
import {Banner} from '@shared/components';

import {useCallingBlock} from '../hooks/useCallingBlock';

/** Says why calling is disabled. Renders nothing while a call can be started. */
export function CallingBlockBanner() {
  const {t} = useTranslation();
  const block = useCallingBlock();
  if (block === 'microphoneDenied') {
    return <PermissionBanner name="microphone" />;
  }
  return (
    block && <Banner tone="warning" icon="phone-off-outline" title={t(`call.blocks.${block}`)} />
  );
}
