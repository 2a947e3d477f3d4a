import {createStyles, radii, spacing} from '@shared/theme';

export const INPUT_HEIGHT = 48;
export const INPUT_PADDING = 14;

export const useInputStyles = createStyles(({colors}) => ({
  box: {
    minHeight: INPUT_HEIGHT,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: INPUT_PADDING,
  },
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 0.5px ${colors.danger}`},
  disabled: {opacity: 0.6},
}));
