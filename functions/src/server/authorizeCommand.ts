import type {DecodedIdToken} from 'firebase-admin/auth';

import {
  CommandError,
  hasRole,
  workspaceClaimsSchema,
  type CommandDefinition,
  type PaidFeature,
  type Plan,
  type Role,
} from '@domain';

import {requireData} from './reads';
import {getCollection, getPlanRef} from './references';
import type {AccountContext, MemberContext, PublicContext} from './ServerFeature';

function assertPaidFeature(plan: Plan, feature: PaidFeature): void {
  if (!plan.features.includes(feature)) {
    throw new CommandError('featureNotInPlan', `Plan ${plan.id} does not include ${feature}`);
  }
}

/** Checks the member document as well, because claims outlive a removal or demotion by an hour. */
async function authorizeMember(
  context: AccountContext,
  workspaceId: string | null | undefined,
  minimumRole: Role,
  paidFeature: PaidFeature | undefined,
): Promise<MemberContext> {
  const {uid} = context.idToken;
  const claims = workspaceClaimsSchema.safeParse(context.idToken).data;
  if (claims && claims.workspaceId === workspaceId && hasRole(claims.role, minimumRole)) {
    const workspaceContext = {...context, workspaceId};
    const [memberSnapshot, planSnapshot] = await Promise.all([
      getCollection(workspaceContext, 'users').doc(uid).get(),
      paidFeature && getPlanRef(workspaceContext).get(),
    ]);
    const member = memberSnapshot.data();
    if (member && hasRole(member.role, minimumRole)) {
      if (paidFeature && planSnapshot) {
        assertPaidFeature(requireData(planSnapshot), paidFeature);
      }
      return {...workspaceContext, member, memberSnapshot};
    }
  }
  throw new CommandError(
    'permissionDenied',
    `User ${uid} lacks role ${minimumRole} in workspace ${workspaceId}`,
  );
}

/** Returns the context that the definition's access level grants to its handler. */
export async function authorizeCommand(
  context: PublicContext,
  {access, paidFeature}: CommandDefinition,
  idToken: DecodedIdToken | null,
  workspaceId: string | null | undefined,
): Promise<PublicContext | AccountContext | MemberContext> {
  if (access === 'public') {
    return context;
  }
  if (!idToken) {
    throw new CommandError('unauthenticated', `Access level ${access} requires an ID token`);
  }
  if (access === 'signedIn') {
    return {...context, idToken};
  }
  return authorizeMember({...context, idToken}, workspaceId, access, paidFeature);
}
