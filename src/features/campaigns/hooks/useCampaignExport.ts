import {kebabCase} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useDatabase} from '@core/data';
import {useServices} from '@core/services';
import type {Campaign, Message} from '@domain';

import {formatRecipientsCsv} from '../services/formatRecipientsCsv';
import {getRecipientFilters} from '../services/recipientFilters';

const EXPORT_PAGE_SIZE = 1000;

/** Shares every recipient's result as a CSV file. */
export function useCampaignExport({id, name, timezone}: Campaign) {
  const {t} = useTranslation();
  const database = useDatabase();
  const {files} = useServices();

  async function loadMessages(): Promise<Message[]> {
    const messages: Message[] = [];
    let page: Message[];
    do {
      page = await database.getDocuments('messages', {
        where: getRecipientFilters(id, 'targeted'),
        orderBy: [['phone', 'asc']],
        startAfter: [messages.at(-1)?.phone ?? ''],
        limit: EXPORT_PAGE_SIZE,
      });
      messages.push(...page);
    } while (page.length === EXPORT_PAGE_SIZE);
    return messages;
  }

  return useAsyncAction(async () =>
    files.shareFile({
      name: `${kebabCase(t('campaigns.export.fileName', {name}))}.csv`,
      mimeType: 'text/csv',
      content: formatRecipientsCsv(await loadMessages(), timezone),
    }),
  );
}
