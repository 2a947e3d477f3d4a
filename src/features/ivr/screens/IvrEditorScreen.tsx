import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView} from 'react-native';

import {combineResults, useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers} from '@core/workspace';
import type {IvrMenu, PhoneNumber, TargetDirectory} from '@domain';
import {useTargetDirectory} from '@features/routeTargets';
import {Caption, Column, ErrorView, QueryView, Screen} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {DraftFooter, PublicationBadge} from '../components/DraftStatus';
import {MenuNumbers, ParentOption} from '../components/EntryRows';
import {FieldSheet} from '../components/FieldSheet';
import {IvrEditorSkeleton} from '../components/IvrEditorSkeleton';
import {MenuActions} from '../components/MenuActions';
import {NodeTree} from '../components/NodeTree';
import {SimulationSheet} from '../components/SimulationSheet';
import type {EditedField, EditorModel} from '../EditorModel';
import {useBranchNavigation} from '../hooks/useBranchNavigation';
import {useIvrDraft} from '../hooks/useIvrDraft';
import {SHARE_DAY_COUNT, useOptionShares} from '../hooks/useOptionShares';

interface IvrEditorProps {
  menu: IvrMenu;
  numbers: PhoneNumber[];
  directory: TargetDirectory;
}

function IvrEditor({menu, numbers, directory}: IvrEditorProps) {
  const {t} = useTranslation();
  const draft = useIvrDraft(menu, directory);
  const shares = useOptionShares(menu);
  const simulation = useDisclosure();
  const [editedField, setEditedField] = useState<EditedField | null>(null);
  const {branches, branch, openNode} = useBranchNavigation(draft);
  const scrollRef = useRef<ScrollView>(null);
  const isRoot = branch.ancestors.length === 0;
  const ancestorPath = branch.ancestors.map(({name}) => name).join(' › ');
  const model: EditorModel = {
    menuId: menu.id,
    tree: draft.tree,
    issues: draft.issues,
    branches,
    directory,
    shares,
    openNode,
    openField: setEditedField,
    editTree: tree => draft.autosaver.editTree(tree),
  };

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [branch.node.id]);

  return (
    <Screen
      scrollRef={scrollRef}
      title={branch.node.name}
      subtitle={draft.isSaving ? t('ivr.editor.saving') : ancestorPath}
      trailing={<PublicationBadge isPublished={draft.isPublished} />}
      footer={<DraftFooter menu={menu} draft={draft} onSimulate={simulation.open} />}>
      {isRoot ? (
        <MenuNumbers menu={menu} numbers={numbers} directory={directory} />
      ) : (
        <ParentOption model={model} branch={branch} />
      )}
      <NodeTree model={model} branch={branch} />
      <Column gap="xs" style={styles.footnotes}>
        {shares.callCount > 0 && (
          <Caption align="center">
            {t('ivr.editor.shareNote', {count: shares.callCount, dayCount: SHARE_DAY_COUNT})}
          </Caption>
        )}
        {isRoot && <MenuActions menu={menu} draft={draft} />}
      </Column>
      {editedField && (
        <FieldSheet {...editedField} model={model} onClosed={() => setEditedField(null)} />
      )}
      <SimulationSheet
        isOpen={simulation.isOpen}
        onClose={simulation.close}
        tree={draft.tree}
        directory={directory}
      />
    </Screen>
  );
}

export function IvrEditorScreen({route}: RouteProps<'IvrEditor'>) {
  const {t} = useTranslation();
  const query = combineResults({
    menu: useDocument('ivrMenus', route.params.menuId),
    numbers: usePhoneNumbers(),
    directory: useTargetDirectory(),
  });
  if (query.data?.menu) {
    return <IvrEditor key={route.params.menuId} {...query.data} menu={query.data.menu} />;
  }
  return (
    <Screen title={t('routeTargets.menuDetail')}>
      <QueryView query={query} skeleton={<IvrEditorSkeleton />}>
        {() => <ErrorView error={{code: 'notFound'}} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnotes: {marginTop: 'auto'},
});
