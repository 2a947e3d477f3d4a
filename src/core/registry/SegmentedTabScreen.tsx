import {useNavigation, useRoute} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {hasRole} from '@domain';
import {Screen, SegmentedControl} from '@shared/components';

import type {TabSegment} from './AppFeature';
import type {TabScreenProps} from './routes';
import {useFeatures} from './useFeatures';

type TabProps = TabScreenProps<TabSegment['tab']>;

type SegmentedTabScreenProps = Pick<TabSegment, 'tab'> &
  Pick<ComponentProps<typeof Screen>, 'actions' | 'floatingAction'>;

/** Shows the tab's segments that the user's role allows. The route's segment param selects one. */
export function SegmentedTabScreen({tab, ...screenProps}: SegmentedTabScreenProps) {
  const {t} = useTranslation();
  const {role} = useSession();
  const {params} = useRoute<TabProps['route']>();
  const navigation = useNavigation<TabProps['navigation']>();
  const segments = useFeatures()
    .flatMap(({tabSegments = []}) => tabSegments)
    .filter(segment => segment.tab === tab && hasRole(role, segment.minimumRole));
  const selectedSegment = segments.find(({id}) => id === params?.segment) ?? segments[0];
  const title = t(`shell.tabs.${tab}`);

  const toolbar = segments.length > 1 && (
    <SegmentedControl
      label={title}
      options={segments.map(({id, labelKey}) => ({value: id, label: t(labelKey)}))}
      value={selectedSegment?.id ?? null}
      onChange={segment => navigation.setParams({segment})}
    />
  );

  return (
    <Screen title={title} layout="fixed" toolbar={toolbar} {...screenProps}>
      {selectedSegment && <selectedSegment.component />}
    </Screen>
  );
}
