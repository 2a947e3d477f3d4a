import {useTranslation} from 'react-i18next';

import {usePreferences} from '@core/preferences';
import {ListGroup, OptionRow, Screen, Section} from '@shared/components';

const APPEARANCE_OPTIONS = [
  {value: 'system', icon: 'theme-light-dark', tone: 'primary'},
  {value: 'light', icon: 'white-balance-sunny', tone: 'warning'},
  {value: 'dark', icon: 'weather-night', tone: 'accent'},
] as const;

export function AppearanceScreen() {
  const {t} = useTranslation();
  const [{appearance}, updatePreferences] = usePreferences();
  return (
    <Screen title={t('settings.appearance.title')}>
      <Section title={t('settings.appearance.section')}>
        <ListGroup>
          {APPEARANCE_OPTIONS.map(({value, ...iconProps}) => (
            <OptionRow
              key={value}
              option={{
                ...iconProps,
                label: t(`settings.appearance.options.${value}.label`),
                description: t(`settings.appearance.options.${value}.description`),
              }}
              isSelected={value === appearance}
              onPress={() => updatePreferences({appearance: value})}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
