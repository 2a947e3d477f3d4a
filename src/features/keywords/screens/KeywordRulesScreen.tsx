import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCollection} from '@core/data';
import {PaidFeatureGate} from '@core/paidFeatures';
import {KEYWORD_SEVERITIES, TRANSCRIPTION_FEATURES, type KeywordRule} from '@domain';
import {
  EmptyView,
  FloatingActionButton,
  GroupedList,
  NoResultsView,
  QueryView,
  Screen,
  ScreenBody,
  SearchField,
} from '@shared/components';
import {i18n} from '@shared/i18n';
import {matchesSearch} from '@shared/utils';

import {KeywordRuleRow} from '../components/KeywordRuleRow';
import {KeywordRuleSheet} from '../components/KeywordRuleSheet';

const MIN_SEARCHABLE_RULE_COUNT = 9;

function groupBySeverity(rules: KeywordRule[]) {
  return [...KEYWORD_SEVERITIES].reverse().map(severity => {
    const items = rules.filter(rule => rule.severity === severity);
    return {title: i18n.t(`alerts.severities.${severity}`), count: items.length, items};
  });
}

function KeywordRuleList() {
  const {t} = useTranslation();
  const query = useCollection('keywordRules', {orderBy: [['normalizedPhrase', 'asc']]});
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState<{rule?: KeywordRule} | null>(null);
  const ruleCount = query.data?.length ?? 0;
  const create = {label: t('keywords.create'), icon: 'plus', onPress: () => setEditor({})} as const;

  const toolbar = (ruleCount >= MIN_SEARCHABLE_RULE_COUNT || searchText !== '') && (
    <SearchField
      value={searchText}
      onChangeText={setSearchText}
      placeholder={t('keywords.search')}
    />
  );
  const emptyView = (
    <EmptyView
      illustration="alerts"
      title={t('keywords.empty.title')}
      message={t('keywords.empty.message')}
      action={create}
    />
  );

  return (
    <ScreenBody
      layout="fixed"
      toolbar={toolbar}
      floatingAction={ruleCount > 0 && <FloatingActionButton {...create} />}>
      <QueryView query={query} empty={emptyView}>
        {rules => (
          <GroupedList
            sections={groupBySeverity(
              rules.filter(({phrase}) => matchesSearch(phrase, searchText)),
            )}
            getKey={({id}) => id}
            renderItem={rule => <KeywordRuleRow rule={rule} onPress={() => setEditor({rule})} />}
            empty={<NoResultsView onClear={() => setSearchText('')} />}
          />
        )}
      </QueryView>
      {editor && <KeywordRuleSheet rule={editor.rule} onClosed={() => setEditor(null)} />}
    </ScreenBody>
  );
}

export function KeywordRulesScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('keywords.title')} layout="fixed">
      <PaidFeatureGate
        feature={TRANSCRIPTION_FEATURES}
        title={t('keywords.locked.title')}
        message={t('keywords.locked.message')}>
        <KeywordRuleList />
      </PaidFeatureGate>
    </Screen>
  );
}
