import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CSV_FIELDS, MULTI_COLUMN_FIELDS, type CsvColumns, type CsvField} from '@domain';
import {
  ListGroup,
  ListRow,
  MultiOptionSheet,
  OptionSheet,
  Section,
  type SelectOption,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {formatList} from '@shared/utils';

import type {CsvFile} from '../hooks/useCsvFile';
import {listColumnOptions} from '../services/listColumnOptions';

interface FieldRowProps {
  field: CsvField;
  /** Indexed by column. */
  options: SelectOption<number>[];
  value: number[];
  onChange: (columns: number[]) => void;
}

function FieldRow({field, options, value, onChange}: FieldRowProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const title = t(`contactImport.fields.${field}`);
  const isPhone = field === 'phone';
  const emptyLabel = t(isPhone ? 'common.choose' : 'contactImport.columns.none');
  const labels = value.flatMap(column => options[column]?.label ?? []);
  const sheetProps = {title, isOpen: sheet.isOpen, onClose: sheet.close};

  return (
    <View>
      <ListRow title={title} value={formatList(labels) || emptyLabel} onPress={sheet.open} />
      {MULTI_COLUMN_FIELDS.includes(field) ? (
        <MultiOptionSheet
          {...sheetProps}
          subtitle={t(`contactImport.columns.${isPhone ? 'phoneHint' : 'restrictionHint'}`)}
          options={options}
          value={value}
          onChange={onChange}
        />
      ) : (
        <OptionSheet<number | null>
          {...sheetProps}
          options={[{value: null, label: emptyLabel}, ...options]}
          value={value[0] ?? null}
          onChange={column => onChange(column === null ? [] : [column])}
        />
      )}
    </View>
  );
}

interface ColumnMappingProps {
  file: CsvFile;
  onChange: (columns: CsvColumns) => void;
}

export function ColumnMapping({file: {table, columns}, onChange}: ColumnMappingProps) {
  const {t} = useTranslation();
  const [visibleFields, setVisibleFields] = useState(() =>
    CSV_FIELDS.filter(field => field === 'phone' || columns[field].length > 0),
  );
  const options = listColumnOptions(table);
  const showAllAction = {
    label: t('contactImport.columns.showAll'),
    onPress: () => setVisibleFields(CSV_FIELDS),
  };

  return (
    <Section
      title={t('contactImport.columns.title')}
      action={visibleFields.length < CSV_FIELDS.length ? showAllAction : undefined}>
      <ListGroup>
        {visibleFields.map(field => (
          <FieldRow
            key={field}
            field={field}
            options={options}
            value={columns[field]}
            onChange={value => onChange({...columns, [field]: value})}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
