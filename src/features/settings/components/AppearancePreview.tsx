import {View} from 'react-native';

import {
  createStyles,
  radii,
  spacing,
  ThemeProvider,
  type AppearancePreference,
} from '@shared/theme';

function MiniatureScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.title} />
      <View style={styles.card} />
      <View style={styles.card} />
      <View style={styles.button} />
    </View>
  );
}

/** Draws a miniature screen in each theme that appearance can apply. */
export function AppearancePreview({appearance}: {appearance: AppearancePreference}) {
  const styles = useStyles();
  const themeNames = appearance === 'system' ? (['light', 'dark'] as const) : [appearance];
  return (
    <View aria-hidden style={styles.frame}>
      {themeNames.map(themeName => (
        <ThemeProvider key={themeName} appearance={themeName}>
          <MiniatureScreen />
        </ThemeProvider>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    flexDirection: 'row',
    width: 56,
    height: 72,
    borderWidth: 1,
    borderColor: colors.disabled,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  screen: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  title: {width: '60%', height: 4, borderRadius: radii.full, backgroundColor: colors.text},
  card: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  button: {height: 8, borderRadius: radii.full, backgroundColor: colors.primaryFill},
}));
