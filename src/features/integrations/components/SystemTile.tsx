import {getCrmSystemInfo, type CrmCategory, type CrmSystem} from '@domain';
import {IconTile} from '@shared/components';
import type {Tone} from '@shared/theme';

const CATEGORY_TONES: Record<CrmCategory, Tone> = {
  crm: 'primary',
  support: 'success',
  commerce: 'warning',
  billing: 'accent',
  marketing: 'warning',
  operations: 'neutral',
};

/** "HubSpot" gives "HS" and "Pipedrive" gives "Pi". */
function getMonogram(name: string): string {
  return name.charAt(0).toUpperCase() + (/[A-Z]/.exec(name.slice(1))?.[0] ?? name.charAt(1));
}

export function SystemTile({system}: {system: CrmSystem}) {
  const {name, category} = getCrmSystemInfo(system);
  return <IconTile text={getMonogram(name)} tone={CATEGORY_TONES[category]} />;
}
