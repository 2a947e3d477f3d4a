import type {ReactNode} from 'react';

import type {Call} from '@domain';
import {Headline} from '@shared/components';

import {getCustomerName} from '../getCustomerName';

/** A longer name would wrap at the display size on a narrow phone. */
const MAX_DISPLAY_NAME_LENGTH = 18;

export function CustomerHeadline({call, subtitle}: {call: Call; subtitle: ReactNode}) {
  const name = getCustomerName(call);
  const variant = name.length > MAX_DISPLAY_NAME_LENGTH ? 'figure' : 'display';
  return <Headline align="center" variant={variant} title={name} subtitle={subtitle} />;
}
