import type {SignInMethods} from '@domain';

import type {RunAfterConfirmation} from '../hooks/useIdentityConfirmation';

export interface MethodSectionProps {
  methods: SignInMethods;
  runAfterConfirmation: RunAfterConfirmation;
  onChanged: () => void;
}
