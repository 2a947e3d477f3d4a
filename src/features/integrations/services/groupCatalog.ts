import {
  CRM_CATEGORIES,
  CRM_SYSTEM_IDS,
  getCrmSystemInfo,
  type CrmCategory,
  type CrmSystem,
} from '@domain';
import {i18n} from '@shared/i18n';
import {matchesSearch} from '@shared/utils';

export interface CatalogFilter {
  searchText: string;
  category: CrmCategory | null;
}

const GROUPS = ['connected', 'featured', ...CRM_CATEGORIES] as const;
type CatalogGroup = (typeof GROUPS)[number];

function matchesFilter(system: CrmSystem, filter: CatalogFilter): boolean {
  const {name, category} = getCrmSystemInfo(system);
  const searchableText = `${name} ${i18n.t(`integrations.categories.${category}`)}`;
  return (
    (filter.category ?? category) === category && matchesSearch(searchableText, filter.searchText)
  );
}

function getGroup(system: CrmSystem, connectedSystems: CrmSystem[]): CatalogGroup {
  if (connectedSystems.includes(system)) {
    return 'connected';
  }
  const {category, isFullFeatured} = getCrmSystemInfo(system);
  return isFullFeatured ? 'featured' : category;
}

function getGroupTitle(group: CatalogGroup): string {
  return group === 'connected' || group === 'featured'
    ? i18n.t(`integrations.catalog.${group}`)
    : i18n.t(`integrations.categories.${group}`);
}

/** Returns the non-empty list sections. Each matching system is in exactly one. */
export function groupCatalog(connectedSystems: CrmSystem[], filter: CatalogFilter) {
  const systems = CRM_SYSTEM_IDS.filter(system => matchesFilter(system, filter));
  return GROUPS.map(group => ({
    title: getGroupTitle(group),
    items: systems.filter(system => getGroup(system, connectedSystems) === group),
  })).filter(({items}) => items.length > 0);
}
