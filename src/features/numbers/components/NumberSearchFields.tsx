import {useTranslation} from 'react-i18next';

import {MAX_AREA_CODE_LENGTH, type ParsedCommandInput} from '@domain';
import {Chip, ChipRow, Column, CountryPicker, Row, TextField} from '@shared/components';

export type NumberSearch = ParsedCommandInput<'searchNumbers'>;

const CAPABILITY_FILTERS = [
  {name: 'voice', icon: 'phone-outline'},
  {name: 'sms', icon: 'message-text-outline'},
] as const;

interface NumberSearchFieldsProps {
  value: NumberSearch;
  onChange: (search: NumberSearch) => void;
}

export function NumberSearchFields({value, onChange}: NumberSearchFieldsProps) {
  const {t} = useTranslation();
  const {capabilities} = value;
  return (
    <>
      <Row gap="sm" align="flex-start">
        <Column flex={2}>
          <CountryPicker
            label={t('numbers.buy.country')}
            value={value.country}
            onChange={country => onChange({...value, country, areaCode: ''})}
          />
        </Column>
        <Column flex={1}>
          <TextField
            type="digits"
            label={t('numbers.buy.areaCode')}
            placeholder={t('numbers.buy.anyArea')}
            maxLength={MAX_AREA_CODE_LENGTH}
            value={value.areaCode}
            onChangeText={text => onChange({...value, areaCode: text.replace(/\D/g, '')})}
          />
        </Column>
      </Row>
      <ChipRow>
        {CAPABILITY_FILTERS.map(({name, icon}) => (
          <Chip
            key={name}
            role="checkbox"
            icon={icon}
            label={t(`numbers.capabilities.${name}`)}
            isSelected={capabilities[name]}
            onPress={() =>
              onChange({...value, capabilities: {...capabilities, [name]: !capabilities[name]}})
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
