import {z} from 'zod';

import {useRememberedValue} from '@core/preferences';
import {useHasRole} from '@core/session';

const IS_DISMISSED = {key: 'onboarding.isDismissed', schema: z.boolean(), defaultValue: false};

export function useSetupVisibility() {
  const isAdmin = useHasRole('admin');
  const [isDismissed, setIsDismissed] = useRememberedValue(IS_DISMISSED);
  return {isVisible: isAdmin && !isDismissed, dismissSetup: () => setIsDismissed(true)};
}
