import {FieldValue, type Firestore} from 'firebase-admin/firestore';

import {
  buildDefaultSettings,
  CURRENT_DOCUMENT_ID,
  type CollectionName,
  type Contact,
  type PhoneNumber,
  type Plan,
  type Queue,
  type User,
  type Workspace,
  type WorkspaceCollections,
  type WorkspaceSettings,
} from '@domain';
import {getCollection, getNumberRouteRef, getWorkspaceRef, loadDocuments} from '@functions/server';

import {buildContact} from './contacts';
import {storeContacts} from './storeContacts';
import {buildPhoneNumber, buildPlan, buildQueue, buildUser, buildWorkspace} from './workspace';

export interface WorkspaceFixtureOptions {
  workspace?: Partial<Workspace>;
  settings?: Partial<WorkspaceSettings>;
  plan?: Partial<Plan>;
}

/** Reads and writes one workspace's documents directly, for the seed, tests and benchmarks. */
export class WorkspaceFixture {
  constructor(
    readonly firestore: Firestore,
    readonly workspaceId: string,
  ) {}

  async setDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    data: WorkspaceCollections[Name],
  ): Promise<void> {
    await getCollection(this, name).doc(id).set(data);
  }

  async updateDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    change: Partial<WorkspaceCollections[Name]>,
  ): Promise<void> {
    await getWorkspaceRef(this)
      .collection(name)
      .doc(id)
      .update(change as Record<string, unknown>);
  }

  async getDocument<Name extends CollectionName>(name: Name, id: string) {
    return (await getCollection(this, name).doc(id).get()).data();
  }

  listDocuments<Name extends CollectionName>(name: Name) {
    return loadDocuments(getCollection(this, name));
  }

  async addUser(overrides: Partial<User> = {}): Promise<User> {
    const user = buildUser({workspaceId: this.workspaceId, ...overrides});
    await this.setDocument('users', user.id, user);
    return user;
  }

  /** The users in memberIds must exist. */
  async addQueue(overrides: Partial<Queue> = {}): Promise<Queue> {
    const queue = buildQueue(overrides);
    const batch = this.firestore.batch().set(getCollection(this, 'queues').doc(queue.id), queue);
    for (const memberId of queue.memberIds) {
      batch.update(getCollection(this, 'users').doc(memberId), {
        queueIds: FieldValue.arrayUnion(queue.id),
      });
    }
    await batch.commit();
    return queue;
  }

  async addNumber(overrides: Partial<PhoneNumber> = {}): Promise<PhoneNumber> {
    const {workspaceId} = this;
    const phoneNumber = buildPhoneNumber({workspaceId, ...overrides});
    await this.setDocument('numbers', phoneNumber.id, phoneNumber);
    await getNumberRouteRef(this.firestore, phoneNumber.e164).set({
      workspaceId,
      numberId: phoneNumber.id,
    });
    return phoneNumber;
  }

  async addContact(overrides: Partial<Contact> = {}): Promise<Contact> {
    const contact = buildContact({workspaceId: this.workspaceId, ...overrides});
    await storeContacts(this, [contact]);
    return contact;
  }
}

export async function createWorkspaceFixture(
  firestore: Firestore,
  options: WorkspaceFixtureOptions = {},
): Promise<WorkspaceFixture> {
  const workspace = buildWorkspace(options.workspace);
  const fixture = new WorkspaceFixture(firestore, workspace.id);
  const settings = {...buildDefaultSettings(workspace.name, 'GB'), ...options.settings};
  await firestore
    .batch()
    .set(getWorkspaceRef(fixture), workspace)
    .set(getCollection(fixture, 'settings').doc(CURRENT_DOCUMENT_ID), settings)
    .set(getCollection(fixture, 'plan').doc(CURRENT_DOCUMENT_ID), buildPlan(options.plan))
    .commit();
  return fixture;
}
