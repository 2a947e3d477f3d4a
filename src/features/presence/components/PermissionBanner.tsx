import {useTranslation} from 'react-i18next';

import type {PermissionName} from '@core/permissions';
import {usePermission} from '@core/permissionStatus';
import {Banner} from '@shared/components';

const BANNER_STYLES = {
  microphone: {
    requestable: {tone: 'primary', icon: 'microphone-outline'},
    blocked: {tone: 'danger', icon: 'microphone-off'},
  },
  notifications: {
    requestable: {tone: 'primary', icon: 'bell-outline'},
    blocked: {tone: 'warning', icon: 'bell-off-outline'},
  },
} as const;

/** Renders nothing once the permission is granted. */
export function PermissionBanner({name}: {name: PermissionName}) {
  const {t} = useTranslation();
  const {status, requestAccess} = usePermission(name);
  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      {...BANNER_STYLES[name][status]}
      title={t(`presence.permissions.${name}.${status}`)}
      message={t(`presence.permissions.${name}.message`)}
      action={{label: t(`presence.permissions.actions.${status}`), onPress: requestAccess}}
    />
  );
}
