import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IVR_DIGITS, type IvrBranch} from '@domain';
import {Button, Card, Icon, Row, Text} from '@shared/components';
import {spacing} from '@shared/theme';

import {describeTimeout, listIssueTexts} from '../describeNode';
import type {EditorModel} from '../EditorModel';
import {IssueTexts, useIssueOutline} from './IssueTexts';
import {OptionRows} from './OptionRows';
import {CONNECTOR_WIDTH, TreeRow} from './TreeRow';

interface NodeTreeProps {
  model: EditorModel;
  branch: IvrBranch;
}

function PromptCard({model, branch}: NodeTreeProps) {
  const {t} = useTranslation();
  const {id, prompt} = branch.node;
  const issueTexts = listIssueTexts(model.issues, id, 'prompt');
  const outline = useIssueOutline(issueTexts);
  return (
    <Card
      gap="xs"
      onPress={() => model.openField({branch, field: 'prompt'})}
      style={[styles.promptCard, outline]}>
      <Row justify="space-between">
        <Text variant="label" color="textSecondary">
          {t('ivr.prompt.label')}
        </Text>
        <Icon name="pencil-outline" size={18} color="primary" />
      </Row>
      {prompt ? (
        <Text>{t('routeTargets.quotation', {text: prompt})}</Text>
      ) : (
        <Text color="primary">{t('ivr.prompt.empty')}</Text>
      )}
      <IssueTexts texts={issueTexts} />
    </Card>
  );
}

/** A node's prompt, its options with those of their nested nodes, and its timeout. */
export function NodeTree({model, branch}: NodeTreeProps) {
  const {t} = useTranslation();
  const {node} = branch;
  return (
    <View>
      <PromptCard model={model} branch={branch} />
      <OptionRows model={model} branch={branch} />
      <TreeRow
        digit={null}
        description={describeTimeout(model, node)}
        share={model.shares.getShare(node.id, null)}
        issueTexts={listIssueTexts(model.issues, node.id, 'timeoutTarget')}
        isLast
        onPress={() => model.openField({branch, field: 'timeoutTarget'})}
      />
      {node.options.length < IVR_DIGITS.length && (
        <Button
          variant="outline"
          size="small"
          icon="plus"
          label={t('ivr.option.add')}
          onPress={() => model.openField({branch, field: node.options.length})}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  promptCard: {marginBottom: spacing.xs},
  addButton: {alignSelf: 'flex-start', marginTop: spacing.sm, marginLeft: CONNECTOR_WIDTH},
});
