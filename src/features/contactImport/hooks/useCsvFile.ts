import {useState} from 'react';

import {CSV_MIME_TYPES} from '@core/files';
import {useServices} from '@core/services';
import {
  assertImportSize,
  detectCsvColumns,
  readCsvTable,
  type CsvColumns,
  type CsvTable,
} from '@domain';

import {useAbortableTask} from './useAbortableTask';
import {runStepsInSlices} from '../services/runStepsInSlices';

export interface CsvFile {
  name: string;
  table: CsvTable;
  columns: CsvColumns;
}

export function useCsvFile() {
  const {files} = useServices();
  const {status, error, runTask} = useAbortableTask();
  const [file, setFile] = useState<CsvFile | null>(null);

  function pickFile() {
    return runTask(async options => {
      const pickedFile = await files.pickFile(CSV_MIME_TYPES);
      if (pickedFile) {
        setFile(null);
        assertImportSize(pickedFile.sizeBytes);
        const table = await runStepsInSlices(readCsvTable(await pickedFile.readText()), options);
        setFile({name: pickedFile.name, table, columns: detectCsvColumns(table.headers)});
      }
    });
  }

  return {
    file,
    error,
    isReading: status !== 'idle',
    pickFile,
    setColumns: (columns: CsvColumns) => setFile(current => current && {...current, columns}),
  };
}
