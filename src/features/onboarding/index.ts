import type {AppFeature} from '@core/registry';

export type OnboardingRoutes = {};

export const onboardingFeature: AppFeature<OnboardingRoutes> = {};
