import {range} from 'es-toolkit';

import {buildCallHandling, buildCallVisit} from '@dev/builders/calls';
import {
  buildAnalysis,
  buildConversation,
  buildKeywordRule,
  buildRecordedCall,
} from '@dev/builders/supervision';

import {findTrainingNeeds, type QualityRecord} from './qualityRecord';

describe('analyzeCall', () => {
  it('flags a score below 60', () => {
    const {callFields} = buildAnalysis(buildConversation(['I guarantee it.', 'Right.']));

    expect(callFields).toEqual({transcriptId: 'call-1', qaScore: 42, flagged: true});
  });

  it('flags a critical hit on a call with a perfect score', () => {
    const rule = buildKeywordRule({phrase: 'lawyer', severity: 'critical'});

    const {callFields} = buildAnalysis(
      buildConversation(['Hello.', 'My lawyer…', 'Goodbye.'], [rule]),
    );

    expect(callFields).toMatchObject({qaScore: 100, flagged: true});
  });

  it('leaves the flag of a good call unchanged', () => {
    const {callFields} = buildAnalysis(buildConversation(['Hello.', 'Thanks.', 'Goodbye.']));

    expect(callFields).not.toHaveProperty('flagged');
  });

  it('scores each agent of a transferred call on their own part', () => {
    const {startedAt} = buildRecordedCall();
    const visits = [
      buildCallHandling({agentId: 'maya', startedAt}),
      buildCallHandling({agentId: 'tom', startedAt: startedAt + 9000}),
    ].map(handling => buildCallVisit({handling}));
    const content = buildConversation(['Hello.', 'Billing, please.', 'I guarantee it.', 'Fine.']);

    const {qualityRecords} = buildAnalysis(content, buildRecordedCall({visits}));

    expect(qualityRecords.map(({agentId, points}) => [agentId, points])).toEqual([
      ['maya', {greeting: 20, keywords: 30, talkRatio: 15, holds: 10}],
      ['tom', {greeting: 0, keywords: 15, talkRatio: 15, holds: 10, closing: 0}],
    ]);
  });

  it('truncates a transcript that would exceed the size of a document', () => {
    const {transcript} = buildAnalysis(
      buildConversation(range(2000).map(() => 'word '.repeat(120))),
    );

    expect(transcript.isTruncated).toBe(true);
    expect(JSON.stringify(transcript).length).toBeLessThan(1_000_000);
  });
});

describe('findTrainingNeeds', () => {
  function buildRecord(callId: string, points: QualityRecord['points']): QualityRecord {
    return {id: callId, callId, agentId: 'maya', endedAt: 0, score: 0, points};
  }

  it('lists the weak parts, weakest first, each with its worst call', () => {
    const needs = findTrainingNeeds([
      buildRecord('first', {greeting: 20, keywords: 15, closing: 20}),
      buildRecord('second', {greeting: 20, keywords: 30, closing: 0}),
    ]);

    expect(needs).toMatchObject([
      {name: 'closing', share: 0.5, shortfallCount: 1, worstCallId: 'second'},
      {name: 'keywords', share: 0.75, shortfallCount: 1, worstCallId: 'first'},
    ]);
  });

  it('counts only the calls to which a part applies', () => {
    const needs = findTrainingNeeds([
      buildRecord('first', {closing: 0}),
      buildRecord('second', {}),
    ]);

    expect(needs).toMatchObject([{name: 'closing', share: 0, scoredCount: 1}]);
  });
});
