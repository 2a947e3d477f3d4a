import type {CommandHandler} from '../server';
import {deleteAuthAccount, requireRecentSignIn} from './authAccounts';
import {leaveAllWorkspaces} from '../team';

/** The Auth account goes last, so that its owner can repeat a deletion that failed midway. */
export const deleteAccount: CommandHandler<'deleteAccount'> = async context => {
  requireRecentSignIn(context);
  await leaveAllWorkspaces(context, context.idToken.uid);
  await deleteAuthAccount(context, context.idToken.uid);
};
