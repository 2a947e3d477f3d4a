import {DEV_PROJECT_ID, type DevConfig} from '../devConfig';

/** A link that Firebase Auth mails by itself in production. */
export interface AuthLink {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  /** A PASSWORD_RESET link also needs the query parameter newPassword. */
  oobLink: string;
}

/** Returns the Auth emulator's unused links, newest first. */
export async function listAuthLinks({urls}: DevConfig): Promise<AuthLink[]> {
  const response = await fetch(`${urls.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`);
  const {oobCodes}: {oobCodes: AuthLink[]} = await response.json();
  return oobCodes.reverse();
}

export async function openAuthLink(
  {oobLink}: AuthLink,
  query: Record<string, string> = {},
): Promise<void> {
  const response = await fetch(`${oobLink}&${new URLSearchParams(query)}`);
  if (!response.ok) {
    throw new Error(`oobLink returned ${response.status}: ${await response.text()}`);
  }
}
