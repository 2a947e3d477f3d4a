import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import type {LoginForm} from '../../sso/createProviderApp';

/** Runs the provider in a child process, because Jest cannot load its ES modules. */
export async function forkOpenIdProvider() {
  const child = fork(path.join(__dirname, 'runProviderProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [issuer] = await once(child, 'message');
  return {issuer: issuer as string, stopProcess: () => child.disconnect()};
}

/** Acts as the web view: submits the login page and returns the URL of the final redirect. */
export async function submitProviderLogin(
  {authorizationUrl, redirectUrl}: {authorizationUrl: string; redirectUrl: string},
  form: LoginForm,
): Promise<string> {
  const cookies: string[] = [];
  let url = authorizationUrl;
  while (!url.startsWith(redirectUrl)) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: {cookie: cookies.join('; ')},
      ...(url.includes('/interaction/') && {method: 'POST', body: new URLSearchParams({...form})}),
    });
    const location = response.headers.get('location');
    if (!location) {
      throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
    }
    cookies.push(...response.headers.getSetCookie().map(cookie => cookie.replace(/;.*/, '')));
    url = new URL(location, url).href;
  }
  return url;
}
