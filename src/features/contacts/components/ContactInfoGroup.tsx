import {useTranslation} from 'react-i18next';

import {useCopyText} from '@core/services';
import {useWorkspace} from '@core/workspace';
import {formatPhone, type Contact} from '@domain';
import {IconButton, ListGroup, ListRow} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, formatDuration, getCountryName, joinDetails} from '@shared/utils';

/** Lets a long email address wrap before its domain. */
const ZERO_WIDTH_SPACE = '\u200B';

function CopyButton({label, text}: {label: string; text: string}) {
  const copyText = useCopyText();
  return (
    <IconButton
      icon="content-copy"
      label={label}
      color="textSecondary"
      size={28}
      onPress={() => copyText(text)}
    />
  );
}

export function ContactInfoGroup({contact}: {contact: Contact}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const {phone, country, email, lastCall} = contact;

  return (
    <ListGroup>
      <ListRow
        icon="phone-outline"
        title={formatPhone(phone)}
        subtitle={country && getCountryName(country)}
        action={<CopyButton label={t('contacts.detail.copyPhone')} text={phone} />}
      />
      {email && (
        <ListRow
          icon="email-outline"
          tone="accent"
          title={t('contacts.fields.email')}
          subtitle={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
          action={<CopyButton label={t('contacts.detail.copyEmail')} text={email} />}
        />
      )}
      {lastCall && (
        <ListRow
          icon="history"
          tone="neutral"
          title={t('contacts.detail.lastCall', {name: lastCall.agentName})}
          subtitle={joinDetails(
            formatDayAndTime(lastCall.at, timezone, now),
            lastCall.queueName,
            formatDuration(lastCall.durationSeconds),
          )}
        />
      )}
    </ListGroup>
  );
}
