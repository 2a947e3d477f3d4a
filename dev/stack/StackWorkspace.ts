import {randomUUID} from 'node:crypto';

import {deburr, kebabCase, range, shuffle} from 'es-toolkit';
import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';

import type {PhoneNumber, User} from '@domain';

import {getAdminServices} from './adminServices';
import {buildUser} from '../builders/workspace';
import {
  createWorkspaceFixture,
  WorkspaceFixture,
  type WorkspaceFixtureOptions,
} from '../builders/WorkspaceFixture';
import {TEST_LOGINS, TEST_PASSWORD} from '../seed/testLogins';

// Both pools lie in ranges reserved for fiction, apart from those of the seed and the carrier.
const BUSINESS_NUMBERS = range(500, 1000).map(suffix => `+442079460${suffix}`);
const CUSTOMER_NUMBERS = ['332', '516', '631', '845', '914', '929'].flatMap(areaCode =>
  range(100, 200).map(suffix => `+1${areaCode}5550${suffix}`),
);

/** Returns a number from pool that no other process has reserved on this stack. */
async function reserveNumber(firestore: Firestore, pool: string[]): Promise<string> {
  for (const e164 of shuffle(pool)) {
    try {
      await firestore.collection('reservedTestNumbers').doc(e164).create({});
      return e164;
    } catch (error) {
      if ((error as {code?: number}).code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
    }
  }
  throw new Error(`All ${pool.length} numbers from ${pool[0]} are reserved: restart the stack`);
}

/** A workspace on a shared stack, where logins and phone numbers must be unique. */
export class StackWorkspace extends WorkspaceFixture {
  /** Adds a member without an Auth account. The default id and email derive from the name. */
  override async addUser(overrides: Partial<User> = {}): Promise<User> {
    const {workspaceId} = this;
    if (TEST_LOGINS.some(({id}) => id === overrides.id)) {
      throw new Error(
        `overrides.id "${overrides.id}" would add a seeded login to ${workspaceId}: omit the id`,
      );
    }
    const username = kebabCase(deburr(buildUser(overrides).name));
    return super.addUser({
      id: `${username}-${workspaceId}`,
      email: `${username}@${workspaceId}.example`,
      statusSince: Date.now(),
      ...overrides,
    });
  }

  /** Adds a member who can sign in with TEST_PASSWORD. */
  async addMember(overrides: Partial<User> = {}): Promise<User> {
    const {auth} = getAdminServices();
    const {workspaceId} = this;
    const member = await this.addUser(overrides);
    await auth.createUser({
      uid: member.id,
      email: member.email,
      emailVerified: true,
      displayName: member.name,
      password: TEST_PASSWORD,
    });
    await auth.setCustomUserClaims(member.id, {workspaceId, role: member.role});
    return member;
  }

  /** Without overrides.e164, takes a London number that no other workspace has. */
  override async addNumber(overrides: Partial<PhoneNumber> = {}): Promise<PhoneNumber> {
    const e164 = overrides.e164 ?? (await reserveNumber(this.firestore, BUSINESS_NUMBERS));
    return super.addNumber({...overrides, e164});
  }

  /** Returns a New York number that can receive messages and that no other test uses. */
  reserveCustomerNumber(): Promise<string> {
    return reserveNumber(this.firestore, CUSTOMER_NUMBERS);
  }
}

export async function createStackWorkspace(
  options: WorkspaceFixtureOptions = {},
): Promise<StackWorkspace> {
  const {firestore} = getAdminServices();
  const workspaceId = `test-${randomUUID().slice(0, 6)}`;
  await createWorkspaceFixture(firestore, {
    ...options,
    workspace: {createdAt: Date.now(), ...options.workspace, id: workspaceId},
  });
  return new StackWorkspace(firestore, workspaceId);
}
