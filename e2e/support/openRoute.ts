import type {Phone} from './Phone';

/** Opens a route as a press on its notification does, without the screens that lead to it. */
export function openRoute(
  phone: Phone,
  workspaceId: string,
  route: {name: string; params?: object},
): Promise<void> {
  const payload = {workspaceId, route: JSON.stringify(route)};
  return phone.runDeviceCommand({type: 'emitNotificationPress', payload});
}
