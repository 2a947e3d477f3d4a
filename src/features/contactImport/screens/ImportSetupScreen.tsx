import {isEqual} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {detectCsvColumns, MAX_TAG_LENGTH, type CountryCode, type CsvColumns} from '@domain';
import {
  Banner,
  Button,
  Card,
  CountryPicker,
  LinkButton,
  ListGroup,
  ListRow,
  Screen,
  TextField,
  useDiscardGuard,
} from '@shared/components';

import {ColumnMapping} from '../components/ColumnMapping';
import {ImportPreview} from '../components/ImportPreview';
import type {CsvFile} from '../hooks/useCsvFile';

export interface ImportSettings {
  defaultCountry: CountryCode;
  tag: string;
}

interface ImportSetupScreenProps {
  file: CsvFile;
  settings: ImportSettings;
  onPickFile: () => void;
  onChangeColumns: (columns: CsvColumns) => void;
  onChangeSettings: (settings: ImportSettings) => void;
  onStart: () => void;
}

export function ImportSetupScreen({
  file,
  settings,
  onPickFile,
  onChangeColumns,
  onChangeSettings,
  onStart,
}: ImportSetupScreenProps) {
  const {t} = useTranslation();
  const count = file.table.rows.length;
  const hasPhoneColumn = file.columns.phone.length > 0;
  useDiscardGuard(
    settings.tag !== '' || !isEqual(file.columns, detectCsvColumns(file.table.headers)),
  );

  return (
    <Screen
      title={t('contactImport.title')}
      footer={
        <Button
          label={t('contactImport.start', {count})}
          isDisabled={!hasPhoneColumn}
          onPress={onStart}
        />
      }>
      <ListGroup>
        <ListRow
          icon="file-delimited-outline"
          tone="success"
          title={file.name}
          subtitle={t('contactImport.rowCount', {count})}
          action={<LinkButton label={t('contactImport.changeFile')} onPress={onPickFile} />}
        />
      </ListGroup>
      {!hasPhoneColumn && <Banner tone="danger" message={t('errors.csvNoPhoneColumn')} />}
      <ColumnMapping file={file} onChange={onChangeColumns} />
      <Card>
        <CountryPicker
          label={t('contactImport.country.label')}
          hint={t('contactImport.country.hint')}
          value={settings.defaultCountry}
          onChange={defaultCountry => onChangeSettings({...settings, defaultCountry})}
        />
        <TextField
          type="identifier"
          label={t('contactImport.tag.label')}
          hint={t('contactImport.tag.hint')}
          placeholder={t('contactImport.tag.placeholder')}
          maxLength={MAX_TAG_LENGTH}
          value={settings.tag}
          onChangeText={tag => onChangeSettings({...settings, tag})}
        />
      </Card>
      {hasPhoneColumn && <ImportPreview file={file} defaultCountry={settings.defaultCountry} />}
    </Screen>
  );
}
