import type {Disposition} from './workspace';
import {assertBelowLimit} from '../api/assertBelowLimit';
import {CommandError} from '../api/CommandError';

/** Includes the archived ones. */
export const MAX_DISPOSITION_COUNT = 100;

/** Replaces the disposition that has the same id, or appends it. Throws if the list is invalid. */
export function upsertDisposition(
  dispositions: Disposition[],
  disposition: Disposition,
): Disposition[] {
  const {id, label} = disposition;
  const others = dispositions.filter(other => other.id !== id);
  if (others.some(other => other.label.toLowerCase() === label.toLowerCase())) {
    throw new CommandError('dispositionLabelTaken', `Another disposition has label ${label}`);
  }
  if ([...others, disposition].every(({isArchived}) => isArchived)) {
    throw new CommandError(
      'lastDisposition',
      `Disposition ${id} is the last with isArchived false`,
    );
  }
  assertBelowLimit('dispositionLimitReached', others.length, MAX_DISPOSITION_COUNT);
  return others.length === dispositions.length
    ? [...dispositions, disposition]
    : dispositions.map(current => (current.id === id ? disposition : current));
}
