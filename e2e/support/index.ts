export {expect} from '@playwright/test';

export {ensureSeedData} from '@dev/stack/ensureSeedData';

export {captureLoadStates} from './captureLoadStates';
export {captureScreen} from './captureScreen';
export {test} from './fixtures';
export type {Phone} from './Phone';

/** A test tone counts as heard above this level, and as absent below INAUDIBLE_DBFS. */
export const AUDIBLE_DBFS = -30;
export const INAUDIBLE_DBFS = -50;
