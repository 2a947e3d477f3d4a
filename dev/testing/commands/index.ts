import {accountRequests} from './accountRequests';
import {callRequests} from './callRequests';
import {contactRequests} from './contactRequests';
import type {RequestTable} from './createRequestContext';
import {dialerRequests} from './dialerRequests';
import {inboundRequests} from './inboundRequests';
import {messagingRequests} from './messagingRequests';
import {workspaceRequests} from './workspaceRequests';

export * from './createRequestContext';

/** A new command fails the type check until it has an entry. */
export const validRequests: RequestTable = {
  ...accountRequests,
  ...callRequests,
  ...contactRequests,
  ...dialerRequests,
  ...inboundRequests,
  ...messagingRequests,
  ...workspaceRequests,
};
