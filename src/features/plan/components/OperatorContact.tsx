import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useCopyText, useServices} from '@core/services';
import {useWorkspace} from '@core/workspace';
import {ListGroup, ListRow} from '@shared/components';

/** The operator needs the workspace id to assign a plan. */
export function OperatorContact({contactEmail}: {contactEmail: string}) {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const {device} = useServices();
  const {id, name} = useWorkspace();
  const composeMail = useAsyncAction(() => {
    const subject = encodeURIComponent(t('plan.contact.subject', {name}));
    const body = encodeURIComponent(t('plan.contact.body', {id}));
    return device.openUrl(`mailto:${contactEmail}?subject=${subject}&body=${body}`);
  });

  return (
    <ListGroup>
      <ListRow
        icon="email-outline"
        title={t('plan.contact.title')}
        subtitle={t('plan.contact.message', {contactEmail})}
        onPress={composeMail.execute}
      />
      <ListRow
        icon="content-copy"
        tone="neutral"
        title={t('plan.contact.copyReference')}
        hasChevron={false}
        onPress={() => copyText(id)}
      />
    </ListGroup>
  );
}
