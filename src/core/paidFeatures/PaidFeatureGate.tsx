import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlan} from '@core/workspace';
import type {PaidFeature} from '@domain';
import {EmptyView} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

import {usePlanAction} from './usePlanAction';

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
  const {t} = useTranslation();
  const {features} = usePlan();
  const planAction = usePlanAction();
  if ([feature].flat().some(candidate => features.includes(candidate))) {
    return children;
  }
  const reason = planAction ? t('plan.notIncluded') : getErrorMessage({code: 'featureNotInPlan'});
  return (
    <EmptyView
      {...viewProps}
      illustration="locked"
      message={`${message} ${reason}`}
      action={planAction}
    />
  );
}
