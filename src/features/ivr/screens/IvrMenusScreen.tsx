import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {usePhoneNumbers} from '@core/workspace';
import {
  findIvrNode,
  listNumbersByTarget,
  MAX_IVR_MENU_COUNT,
  type IvrMenu,
  type PhoneNumber,
} from '@domain';
import {
  formatNumberList,
  RoutingListScreen,
  TARGET_STYLES,
  useIvrMenus,
} from '@features/routeTargets';
import {ListRow} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {PublicationBadge} from '../components/DraftStatus';
import {NewMenuSheet} from '../components/NewMenuSheet';

function IvrMenuRow({menu, numbers}: {menu: IvrMenu; numbers: PhoneNumber[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = findIvrNode(menu.draft, menu.draft.rootNodeId)?.options.length ?? 0;
  const phonesText = formatNumberList(listNumbersByTarget(numbers, {type: 'ivr', id: menu.id}));
  return (
    <ListRow
      {...TARGET_STYLES.ivr}
      title={menu.name}
      subtitle={`${t('ivr.optionCount', {count})}\n${phonesText || t('ivr.numbers.none')}`}
      trailing={<PublicationBadge isPublished={menu.publishedRevision === menu.revision} />}
      onPress={() => navigation.navigate('IvrEditor', {menuId: menu.id})}
    />
  );
}

export function IvrMenusScreen() {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const query = combineResults({menus: useIvrMenus(), numbers: usePhoneNumbers()});
  return (
    <RoutingListScreen
      title={t('ivr.title')}
      query={query}
      getItems={({menus}) => menus}
      renderItem={(menu, {numbers}) => <IvrMenuRow menu={menu} numbers={numbers} />}
      empty={{illustration: 'menu', title: t('ivr.emptyTitle'), message: t('ivr.emptyMessage')}}
      limit={{itemCount: MAX_IVR_MENU_COUNT, errorCode: 'ivrMenuLimitReached'}}
      createAction={{label: t('ivr.create'), onPress: sheet.open}}>
      {sheet.isOpen && (
        <NewMenuSheet isFirstMenu={query.data?.menus.length === 0} onClosed={sheet.close} />
      )}
    </RoutingListScreen>
  );
}
