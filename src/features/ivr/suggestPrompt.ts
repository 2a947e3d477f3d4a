import type {IvrBranch} from '@domain';
import {i18n} from '@shared/i18n';

import {listOptionEntries} from './describeNode';
import type {EditorModel} from './EditorModel';

/** Returns a prompt that reads out the node's options, with a greeting if the node is the root. */
export function suggestPrompt(
  model: EditorModel,
  {node, ancestors}: IvrBranch,
  workspaceName: string,
): string {
  const entries = listOptionEntries(model, node).filter(({description}) => !description.isMissing);
  const sentences = entries.map(({option: {digit, target}, description}) => {
    const key = digit === '*' || digit === '#' ? i18n.t(`ivr.prompt.keyNames.${digit}`) : digit;
    if (target?.type === 'voicemail' || target?.type === 'message') {
      return i18n.t(`ivr.prompt.sentences.${target.type}`, {key});
    }
    if (target?.type === 'node' && target.id === node.id) {
      return i18n.t('ivr.prompt.sentences.repeat', {key});
    }
    const skill = target?.type === 'queue' && target.skill;
    const name = skill ? `${skill} ${description.title}` : description.title;
    return i18n.t('ivr.prompt.sentences.named', {name, key});
  });
  const greetings = ancestors.length === 0 ? [i18n.t('ivr.prompt.greeting', {workspaceName})] : [];
  return [...greetings, ...sentences].join(' ');
}
