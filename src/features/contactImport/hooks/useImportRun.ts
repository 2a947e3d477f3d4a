import {useState} from 'react';

import {useSendCommand} from '@core/data';
import {
  convertCsvTable,
  type ContactCsvOptions,
  type CsvTable,
  type ParsedContactCsv,
  type UpsertCounts,
} from '@domain';

import {useAbortableTask} from './useAbortableTask';
import {ContactUpload} from '../services/ContactUpload';
import {runStepsInSlices, type TaskOptions} from '../services/runStepsInSlices';

export type ImportResult = ParsedContactCsv & UpsertCounts;

type ImportPhase =
  | {name: 'setup'}
  | {name: 'uploading'; parsedCsv: ParsedContactCsv; upload: ContactUpload}
  | {name: 'done'; result: ImportResult};

/** The rows are converted while phase is still "setup", so aborting that returns to the form. */
export function useImportRun() {
  const sendCommand = useSendCommand();
  const {runTask, ...task} = useAbortableTask();
  const [phase, setPhase] = useState<ImportPhase>({name: 'setup'});

  async function runUpload(
    parsedCsv: ParsedContactCsv,
    upload: ContactUpload,
    options: TaskOptions,
  ) {
    const counts = await upload.sendPendingChunks(options);
    if (counts) {
      setPhase({name: 'done', result: {...parsedCsv, ...counts}});
    }
  }

  function startImport(table: CsvTable, csvOptions: ContactCsvOptions) {
    return runTask(async options => {
      options.onProgress(0);
      const parsedCsv = await runStepsInSlices(convertCsvTable(table, csvOptions), options);
      const upload = new ContactUpload(parsedCsv.contacts, rows =>
        sendCommand('importContacts', {rows}),
      );
      options.onProgress(0);
      setPhase({name: 'uploading', parsedCsv, upload});
      await runUpload(parsedCsv, upload, options);
    });
  }

  async function resumeImport() {
    if (phase.name === 'uploading') {
      await runTask(options => runUpload(phase.parsedCsv, phase.upload, options));
    }
  }

  return {
    ...task,
    phase,
    startImport,
    resumeImport,
    returnToSetup: () => setPhase({name: 'setup'}),
  };
}

export type ImportRun = ReturnType<typeof useImportRun>;
