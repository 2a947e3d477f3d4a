import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import {usePhoneNumbers} from '@core/workspace';
import {
  findIvrNode,
  formatPhone,
  listNumbersByTarget,
  type IvrMenu,
  type PhoneNumber,
} from '@domain';
import {TARGET_STYLES, useTargetDirectory} from '@features/routeTargets';
import {
  EmptyView,
  FloatingActionButton,
  GroupedList,
  ListRow,
  QueryView,
  Screen,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {formatList} from '@shared/utils';

import {PublicationBadge} from '../components/DraftStatus';
import {NewMenuSheet} from '../components/NewMenuSheet';

function IvrMenuRow({menu, numbers}: {menu: IvrMenu; numbers: PhoneNumber[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = findIvrNode(menu.draft, menu.draft.rootNodeId)?.options.length ?? 0;
  const phones = listNumbersByTarget(numbers, {type: 'ivr', id: menu.id}).map(({e164}) =>
    formatPhone(e164),
  );
  return (
    <ListRow
      {...TARGET_STYLES.ivr}
      title={menu.name}
      subtitle={`${t('ivr.optionCount', {count})}\n${formatList(phones, 1) || t('ivr.numbers.none')}`}
      trailing={<PublicationBadge isPublished={menu.publishedRevision === menu.revision} />}
      onPress={() => navigation.navigate('IvrEditor', {menuId: menu.id})}
    />
  );
}

export function IvrMenusScreen() {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const query = combineResults({numbers: usePhoneNumbers(), directory: useTargetDirectory()});
  const hasMenus = Boolean(query.data?.directory.menus.length);
  const createAction = {label: t('ivr.create'), icon: 'plus', onPress: sheet.open} as const;
  const empty = (
    <EmptyView
      illustration="menu"
      title={t('ivr.emptyTitle')}
      message={t('ivr.emptyMessage')}
      action={createAction}
    />
  );

  return (
    <Screen
      title={t('ivr.title')}
      layout="fixed"
      floatingAction={hasMenus && <FloatingActionButton {...createAction} />}>
      <QueryView query={query} isEmpty={() => !hasMenus} empty={empty}>
        {({numbers, directory}) => (
          <GroupedList
            items={directory.menus}
            getKey={({id}) => id}
            renderItem={menu => <IvrMenuRow menu={menu} numbers={numbers} />}
          />
        )}
      </QueryView>
      {sheet.isOpen && <NewMenuSheet isFirstMenu={!hasMenus} onClosed={sheet.close} />}
    </Screen>
  );
}
