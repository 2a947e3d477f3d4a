import type {ComponentType} from 'react';

import type {SlotProps} from './AppFeature';
import {useFeatures} from './useFeatures';

type FeatureSlotProps = {
  [Name in keyof SlotProps]: {name: Name} & SlotProps[Name];
}[keyof SlotProps];

/** Renders every feature's component for the named slot. */
export function FeatureSlot({name, ...props}: FeatureSlotProps) {
  return useFeatures().map(({slots}, featureIndex) => {
    const Component = slots?.[name] as ComponentType<typeof props> | undefined;
    return Component && <Component key={featureIndex} {...props} />;
  });
}
