import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useHasPaidFeature} from '@core/workspace';
import {ListGroup, ListRow} from '@shared/components';

/** The next steps for the contacts that an import has tagged. */
export function TagActions({tag}: {tag: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasDialer = useHasPaidFeature('dialer');
  const hasCampaigns = useHasPaidFeature('campaigns');
  return (
    <ListGroup>
      <ListRow
        icon="tag-outline"
        title={t('contactImport.result.viewContacts')}
        subtitle={t('contactImport.result.tagged', {tag})}
        onPress={() => navigation.navigate('Contacts', {tag})}
      />
      {hasDialer && (
        <ListRow
          icon="playlist-plus"
          tone="accent"
          title={t('contactImport.result.createLeadList')}
          subtitle={t('contactImport.result.leadListHint')}
          onPress={() => navigation.navigate('LeadListEditor', {tag})}
        />
      )}
      {hasCampaigns && (
        <ListRow
          icon="send-outline"
          tone="success"
          title={t('contactImport.result.createCampaign')}
          subtitle={t('contactImport.result.campaignHint')}
          onPress={() => navigation.navigate('CampaignEditor', {tag})}
        />
      )}
    </ListGroup>
  );
}
