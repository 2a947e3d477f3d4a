import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CSV_FIELDS, type CsvColumns, type CsvField} from '@domain';
import {ListGroup, ListRow, MultiOptionSheet, OptionSheet, Section} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {formatList} from '@shared/utils';

import type {CsvFile} from '../hooks/useCsvFile';
import {listColumnOptions} from '../services/listColumnOptions';

interface ColumnMappingProps {
  file: CsvFile;
  onChange: (columns: CsvColumns) => void;
}

export function ColumnMapping({file: {table, columns}, onChange}: ColumnMappingProps) {
  const {t} = useTranslation();
  const phoneSheet = useDisclosure();
  const [editedField, setEditedField] = useState<CsvField | null>(null);
  const [visibleFields, setVisibleFields] = useState(() =>
    CSV_FIELDS.filter(field => columns[field] !== null),
  );
  const options = listColumnOptions(table);
  const noColumnLabel = t('contactImport.columns.none');
  const getColumnLabel = (column: number | null) =>
    options.find(({value}) => value === column)?.label ?? noColumnLabel;
  const showAllAction = {
    label: t('contactImport.columns.showAll'),
    onPress: () => setVisibleFields(CSV_FIELDS),
  };

  return (
    <View>
      <Section
        title={t('contactImport.columns.title')}
        action={visibleFields.length < CSV_FIELDS.length ? showAllAction : undefined}>
        <ListGroup>
          <ListRow
            title={t('contactImport.fields.phones')}
            value={formatList(columns.phones.map(getColumnLabel), 1) || t('common.choose')}
            onPress={phoneSheet.open}
          />
          {visibleFields.map(field => (
            <ListRow
              key={field}
              title={t(`contactImport.fields.${field}`)}
              value={getColumnLabel(columns[field])}
              onPress={() => setEditedField(field)}
            />
          ))}
        </ListGroup>
      </Section>
      <MultiOptionSheet
        isOpen={phoneSheet.isOpen}
        onClose={phoneSheet.close}
        title={t('contactImport.fields.phones')}
        subtitle={t('contactImport.columns.phoneHint')}
        options={options}
        value={columns.phones}
        onChange={phones => onChange({...columns, phones})}
      />
      <OptionSheet<number | null>
        isOpen={editedField !== null}
        onClose={() => setEditedField(null)}
        title={editedField ? t(`contactImport.fields.${editedField}`) : ''}
        options={[{value: null, label: noColumnLabel}, ...options]}
        value={editedField && columns[editedField]}
        onChange={column => editedField && onChange({...columns, [editedField]: column})}
      />
    </View>
  );
}
