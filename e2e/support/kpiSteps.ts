import type {Page} from '@playwright/test';

import {buildKpiDocuments} from '@dev/builders/kpis';
import {writeDocuments} from '@dev/seed/writeDocuments';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import type {Call} from '@domain';

/** Stores the roll-ups and records of calls, without the calls. */
export async function storeKpiDocuments(workspace: StackWorkspace, calls: Call[]): Promise<void> {
  const {kpiRollups, kpiRecords} = buildKpiDocuments(calls);
  await writeDocuments(workspace, 'kpiRollups', kpiRollups);
  await writeDocuments(workspace, 'kpiRecords', kpiRecords);
}

/** Scrolls the heading's card or section to the top of the screen. */
export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', {name}).evaluate(heading => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}
