import type {PropsWithChildren} from 'react';

import {usePlan} from '@core/workspace';
import type {PaidFeature} from '@domain';
import {EmptyView} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

interface PaidFeatureGateProps extends PropsWithChildren {
  /** Any one of several features suffices. */
  feature: PaidFeature | PaidFeature[];
  title: string;
  /** One sentence on what the feature does. */
  message: string;
  isCompact?: boolean;
}

/** Renders children if the plan has the feature, and a locked view otherwise. */
export function PaidFeatureGate({feature, message, children, ...viewProps}: PaidFeatureGateProps) {
  const {features} = usePlan();
  if ([feature].flat().some(candidate => features.includes(candidate))) {
    return children;
  }
  return (
    <EmptyView
      {...viewProps}
      illustration="locked"
      message={`${message} ${getErrorMessage({code: 'featureNotInPlan'})}`}
    />
  );
}
