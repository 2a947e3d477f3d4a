import type {SeedContext} from '../SeedContext';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins';

/** Creates an Auth account for each test login and each other Northwind member. */
export async function seedAccounts({auth, users}: SeedContext): Promise<void> {
  const otherAccounts = users
    .filter(user => !TEST_LOGINS.some(login => login.id === user.id))
    .map(user => ({...user, workspaceIds: [user.workspaceId], password: undefined}));
  const loginAccounts = TEST_LOGINS.map(login => ({...login, password: TEST_PASSWORD}));

  await Promise.all(
    [...loginAccounts, ...otherAccounts].map(async account => {
      const {id: uid, name: displayName, email, password, role, workspaceIds} = account;
      await auth.createUser({uid, displayName, email, password, emailVerified: true});
      if (workspaceIds.length === 1) {
        await auth.setCustomUserClaims(uid, {workspaceId: workspaceIds[0], role});
      }
    }),
  );
}
