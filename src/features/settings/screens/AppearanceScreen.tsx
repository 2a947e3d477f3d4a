import {useTranslation} from 'react-i18next';

import {usePreferences} from '@core/preferences';
import {ListGroup, OptionRow, Screen, Section} from '@shared/components';

import {AppearancePreview} from '../components/AppearancePreview';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceScreen() {
  const {t} = useTranslation();
  const [{appearance}, updatePreferences] = usePreferences();
  return (
    <Screen title={t('settings.appearance.title')}>
      <Section title={t('settings.appearance.section')}>
        <ListGroup>
          {APPEARANCES.map(value => (
            <OptionRow
              key={value}
              option={{
                leading: <AppearancePreview appearance={value} />,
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
