import {createCarrierControlClient} from '../../carrier/CarrierControlClient';
import {getDevConfigForPage} from '../../devConfig';
import {postJson} from '../../stack/postJson';
import type {ConsoleApi} from '../consoleApi';

export const config = getDevConfigForPage(window.location);

export const carrier = createCarrierControlClient(config.urls.carrier);

export async function callConsoleApi<Name extends keyof ConsoleApi>(
  name: Name,
  ...parameters: Parameters<ConsoleApi[Name]>
): Promise<Awaited<ReturnType<ConsoleApi[Name]>>> {
  const response = await postJson(`/api/${name}`, parameters);
  return (await response.json()).result;
}
