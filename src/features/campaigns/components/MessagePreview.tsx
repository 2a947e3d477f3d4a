import {useTranslation} from 'react-i18next';

import {
  findMergeTags,
  formatPhone,
  renderMergeTags,
  type CampaignContent,
  type CampaignPreview,
} from '@domain';
import {MessageBubble, Section, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {TestSendForm} from './TestSendForm';

interface MessagePreviewProps {
  content: CampaignContent;
  recipient: CampaignPreview['sample'][number] | undefined;
}

export function MessagePreview({content, recipient}: MessagePreviewProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const text = renderMergeTags(content.body, recipient);
  if (!text) {
    return null;
  }
  const name = recipient && (recipient.firstName || formatPhone(recipient.phone));
  return (
    <Section
      title={name ? t('campaigns.preview.titleFor', {name}) : t('campaigns.preview.title')}
      action={{label: t('campaigns.test.title'), onPress: sheet.open}}
      hint={
        findMergeTags(content.body).length > 0 ? t('campaigns.preview.fallbackHint') : undefined
      }>
      <MessageBubble text={text} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('campaigns.test.title')}>
        <TestSendForm body={text} numberId={content.senderNumberId || null} onSent={sheet.close} />
      </Sheet>
    </Section>
  );
}
