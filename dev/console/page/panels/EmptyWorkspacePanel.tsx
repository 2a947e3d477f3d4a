import {useState} from 'react';

import {callConsoleApi} from '../clients';
import {Button} from '../components/Button';
import {Panel} from '../components/Panel';

const CAPTIONS = {
  idle: 'Harbor Books, for trying a first run.',
  confirming: 'Delete everything in Harbor Books and release its numbers?',
  resetting: 'Resetting Harbor Books…',
  done: 'Harbor Books is empty again.',
};

export function EmptyWorkspacePanel() {
  const [state, setState] = useState<keyof typeof CAPTIONS>('idle');

  async function resetWorkspace(): Promise<void> {
    setState('resetting');
    try {
      await callConsoleApi('resetEmptyWorkspace');
      setState('done');
    } catch (error) {
      setState('idle');
      throw error;
    }
  }

  const resetButton = state !== 'confirming' && (
    <Button disabled={state === 'resetting'} onClick={() => setState('confirming')}>
      Reset
    </Button>
  );
  return (
    <Panel title="Empty workspace" icon="domain" caption={CAPTIONS[state]} accessory={resetButton}>
      {state === 'confirming' && (
        <div className="button-row">
          <Button onClick={() => setState('idle')}>Cancel</Button>
          <Button variant="danger" onClick={resetWorkspace}>
            Delete everything
          </Button>
        </div>
      )}
    </Panel>
  );
}
