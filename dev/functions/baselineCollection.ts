export const BASELINE_COLLECTION = 'benchmarkBaselines';
