import type {PhoneNumber} from './phoneNumber';
import type {IvrMenu, IvrTarget, IvrVersion} from '../ivr/ivrMenu';
import {listIvrTargets} from '../ivr/ivrTree';
import {formatPhone} from '../phone';
import type {Queue} from '../queues/queue';
import type {RouteTarget} from '../routing/routeTarget';
import type {User} from '../team/user';

/** A target that names a document. */
export interface TargetReference {
  type: 'ivr' | 'queue' | 'user';
  id: string;
}

/** The documents that targets can name. */
export interface TargetDirectory {
  menus: IvrMenu[];
  queues: Queue[];
  users: User[];
}

/** The documents that hold targets. */
export interface RoutingConfig {
  numbers: PhoneNumber[];
  queues: Queue[];
  menus: IvrMenu[];
  publishedVersions: IvrVersion[];
}

export type TargetProblem = 'targetMissing' | 'targetUnpublished';

/** Returns why a call could not follow the target, or null. */
export function getTargetProblem(
  target: RouteTarget,
  {menus, queues, users}: TargetDirectory,
): TargetProblem | null {
  if (target.type === 'voicemail' || target.type === 'message') {
    return null;
  }
  const candidates = {ivr: menus, queue: queues, user: users}[target.type];
  const document = candidates.find(({id}) => id === target.id);
  if (!document) {
    return 'targetMissing';
  }
  const isUnpublished = 'publishedRevision' in document && document.publishedRevision === null;
  return isUnpublished ? 'targetUnpublished' : null;
}

function matchesReference(target: IvrTarget | null | undefined, reference: TargetReference) {
  return target?.type === reference.type && target.id === reference.id;
}

/** Returns the numbers that send callers to reference, while open or while closed. */
export function listNumbersByTarget(
  numbers: PhoneNumber[],
  reference: TargetReference,
): PhoneNumber[] {
  return numbers.filter(({assignedTo, businessHours}) =>
    [assignedTo, businessHours?.closedTarget].some(target => matchesReference(target, reference)),
  );
}

/**
 * Returns the names of the numbers, menus and queues that send callers to reference, apart from
 * reference itself. A menu counts with both its draft and its published version.
 */
export function listTargetUsages(reference: TargetReference, config: RoutingConfig): string[] {
  const isReference = (target: IvrTarget) => matchesReference(target, reference);
  const listMenuTargets = ({id, draft}: IvrMenu) => {
    const versions = config.publishedVersions.filter(({menuId}) => menuId === id);
    return [draft, ...versions.map(({tree}) => tree)].flatMap(listIvrTargets);
  };

  const numbers = listNumbersByTarget(config.numbers, reference);
  const menus = config.menus.filter(
    menu => !isReference({type: 'ivr', id: menu.id}) && listMenuTargets(menu).some(isReference),
  );
  const queues = config.queues.filter(({overflowTarget}) => isReference(overflowTarget));
  return [
    ...numbers.map(({e164}) => formatPhone(e164)),
    ...[...menus, ...queues].map(({name}) => name),
  ];
}
