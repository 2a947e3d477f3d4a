import {MINUTES_PER_DAY} from '@domain';

import {buildUser} from '../../builders/workspace';
import {createWorkspaceFixture} from '../../builders/WorkspaceFixture';
import {NORTHWIND_MEMBERS} from '../northwind/members';
import {MAIN_NUMBER, NORTHWIND_TIMEZONE} from '../northwind/numbers';
import {NORTHWIND_QUEUES} from '../northwind/queues';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

/** Writes Northwind's workspace, settings, plan and members. */
export async function seedWorkspace(context: SeedContext): Promise<void> {
  const {firestore, workspaceId, createdAt} = context;
  await createWorkspaceFixture(firestore, {
    workspace: {id: workspaceId, name: 'Northwind', timezone: NORTHWIND_TIMEZONE, createdAt},
    settings: {
      defaultNumberId: MAIN_NUMBER.id,
      sendWindow: {startMinute: 0, endMinute: MINUTES_PER_DAY},
    },
  });

  context.users = NORTHWIND_MEMBERS.map(member =>
    buildUser({
      ...member,
      workspaceId,
      createdAt,
      queueIds: NORTHWIND_QUEUES.filter(queue => queue.memberIds.includes(member.id)).map(
        queue => queue.id,
      ),
    }),
  );
  await writeDocuments(context, 'users', context.users);
}
