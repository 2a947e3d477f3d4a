import type {Call, Contact, EpochMs, PhoneNumber, Queue, User} from '@domain';
import type {WorkspaceContext} from '@functions/server';

import type {Random} from './Random';
import type {WorkspaceFixture} from '../builders/WorkspaceFixture';
import type {CarrierControlClient, ScriptedRecording} from '../carrier/CarrierControlClient';
import type {CarrierControl} from '../carrier/control/CarrierControl';

/** The carrier's HTTP client, or its in-process control in tests. Await every result. */
export type SeedCarrier = CarrierControlClient | CarrierControl;

/** Northwind's server context, plus the documents that earlier steps have written. */
export interface SeedContext extends WorkspaceContext {
  carrier: SeedCarrier;
  fixture: WorkspaceFixture;
  random: Random;
  /** The time at which seeding started. */
  now: EpochMs;
  /** The creation time of the workspace and its configuration. It precedes all history. */
  createdAt: EpochMs;
  /** The number of days before today that have history. */
  historyDayCount: number;
  users: User[];
  queues: Queue[];
  numbers: PhoneNumber[];
  contacts: Contact[];
  /** Finished calls, oldest first. */
  calls: Call[];
  /** The timed lines of each call's recording or voicemail. */
  recordingsByCallId: Map<string, ScriptedRecording>;
}

export type SeedStep = (context: SeedContext) => Promise<void>;
