import {range} from 'es-toolkit';

import {storeKeywordRules} from '@dev/builders/storeKeywordRules';
import {buildAlert, buildKeywordRule} from '@dev/builders/supervision';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {createSpeechTestContext} from '@dev/testing/createSpeechTestContext';
import {MAX_KEYWORD_RULE_COUNT, type KeywordRule} from '@domain';

function buildInput(ruleId: string, overrides: Partial<KeywordRule> = {}) {
  return {ruleId, ...buildKeywordRule(overrides)};
}

describe('keyword rules', () => {
  it('applies a saved and a deleted rule to the next segment of a live call', async () => {
    const {runCommand, speakLine, workspace} = await createSpeechTestContext();
    const admin = await workspace.addUser({id: 'alex', role: 'admin'});
    await speakLine('agent', 'A first refund.');

    await runCommand(admin, 'saveKeywordRule', buildInput('refund', {phrase: 'refund'}));
    await speakLine('agent', 'A second refund.');
    await runCommand(admin, 'deleteKeywordRule', {ruleId: 'refund'});
    await speakLine('agent', 'A third refund.');

    expect(await workspace.listDocuments('alerts')).toMatchObject([{excerpt: 'A second refund.'}]);
  });

  it('keeps one of two concurrent rules for the same words', async () => {
    const {runAdminCommand, workspace} = await createAdminTestContext();

    const results = await Promise.allSettled([
      runAdminCommand('saveKeywordRule', buildInput('first', {phrase: 'Money-back'})),
      runAdminCommand('saveKeywordRule', buildInput('second', {phrase: 'money back'})),
    ]);

    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {code: 'duplicatePhrase'}},
    ]);
    expect(await workspace.listDocuments('keywordRules')).toHaveLength(1);
  });

  it('allows one phrase for the agent and again for the customer', async () => {
    const {runAdminCommand, workspace} = await createAdminTestContext();

    await runAdminCommand('saveKeywordRule', buildInput('first', {speaker: 'agent'}));
    await runAdminCommand('saveKeywordRule', buildInput('second', {speaker: 'customer'}));

    expect(await workspace.listDocuments('keywordRules')).toHaveLength(2);
  });

  it('refuses a phrase without a word', async () => {
    const {runAdminCommand} = await createAdminTestContext();

    const request = runAdminCommand('saveKeywordRule', buildInput('rule', {phrase: '?!'}));

    await expect(request).rejects.toMatchObject({code: 'invalidInput'});
  });

  it('refuses a rule on a plan without transcription', async () => {
    const {runAdminCommand} = await createAdminTestContext({plan: {features: ['dialer']}});

    const request = runAdminCommand('saveKeywordRule', buildInput('rule'));

    await expect(request).rejects.toMatchObject({code: 'featureNotInPlan'});
  });

  it('allows an edit but no new rule at the limit', async () => {
    const {runAdminCommand, workspace} = await createAdminTestContext();
    const ids = range(MAX_KEYWORD_RULE_COUNT).map(index => `rule${index}`);
    await storeKeywordRules(
      workspace,
      ids.map(id => buildKeywordRule({id, phrase: id})),
    );

    await runAdminCommand('saveKeywordRule', buildInput('rule0', {phrase: 'refund'}));

    await expect(runAdminCommand('saveKeywordRule', buildInput('new'))).rejects.toMatchObject({
      code: 'keywordRuleLimitReached',
      params: {limit: 1000},
    });
  });
});

describe('acknowledgeAlerts', () => {
  const input = {alertIds: ['alert-1']};

  it('keeps the first acknowledgement', async () => {
    const {runAdminCommand, runCommand, workspace} = await createAdminTestContext();
    const sofia = await workspace.addUser({id: 'sofia', role: 'supervisor'});
    await workspace.setDocument('alerts', 'alert-1', buildAlert());

    await runCommand(sofia, 'acknowledgeAlerts', input);
    await runAdminCommand('acknowledgeAlerts', input);

    expect(await workspace.getDocument('alerts', 'alert-1')).toMatchObject({
      state: 'acknowledged',
      acknowledgedBy: {userId: 'sofia'},
    });
  });

  it('refuses the agent of the alert', async () => {
    const {runCommand, workspace} = await createAdminTestContext();
    await workspace.setDocument('alerts', 'alert-1', buildAlert());

    const request = runCommand(await workspace.addUser(), 'acknowledgeAlerts', input);

    await expect(request).rejects.toMatchObject({code: 'permissionDenied'});
  });

  it('refuses an id that is not in the workspace', async () => {
    const {runAdminCommand} = await createAdminTestContext();

    await expect(runAdminCommand('acknowledgeAlerts', input)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
