import {useTranslation} from 'react-i18next';

import {useAccessibleScreens, useOpenRoute, type RouteLink, type SettingsRow} from '@core/registry';
import {useSession} from '@core/session';
import {ListGroup, ListRow, Section} from '@shared/components';

const SECTION_ORDER: SettingsRow['section'][] = ['callHandling', 'workspace', 'device', 'account'];

/** Lists every screen that declares a settingsRow and that the user's role allows. */
export function SettingsSections() {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const screens = useAccessibleScreens(useSession().role);

  return SECTION_ORDER.map(section => {
    const rows = screens.flatMap(({name, settingsRow}) =>
      settingsRow?.section === section ? {name, ...settingsRow} : [],
    );
    return (
      rows.length > 0 && (
        <Section key={section} title={t(`settings.sections.${section}`)}>
          <ListGroup>
            {rows.map(({name, labelKey, icon, tone}) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(labelKey)}
                onPress={() => openRoute({name} as RouteLink)}
              />
            ))}
          </ListGroup>
        </Section>
      )
    );
  });
}
