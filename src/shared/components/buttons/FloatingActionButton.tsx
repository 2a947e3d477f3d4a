import {useTheme} from '@shared/theme';

import {IconButton, type IconButtonProps} from './IconButton';

export const FLOATING_ACTION_SIZE = 56;

/** Pass it as the floatingAction of a Screen or ScreenBody, which positions it. */
export function FloatingActionButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'isDisabled' | 'isLoading'>,
) {
  const {shadows} = useTheme();
  return (
    <IconButton
      {...props}
      variant="filled"
      size={FLOATING_ACTION_SIZE}
      style={!props.isDisabled && {boxShadow: shadows.floatingAction}}
    />
  );
}
