import type {IntegrationErrorCode} from '@domain';

export const integrationErrors: Record<IntegrationErrorCode, string> = {};
