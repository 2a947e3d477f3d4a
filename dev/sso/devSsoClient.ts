export const DEV_SSO_DOMAIN = 'northwind.example';

/** The client registration that the dev provider and the server share. */
export function buildDevSsoClient(issuer: string) {
  return {
    issuer,
    clientId: 'dialtide',
    clientSecret: 'dev-sso-client-secret',
    redirectUrl: `${issuer}/callback`,
    domains: [DEV_SSO_DOMAIN],
  };
}
