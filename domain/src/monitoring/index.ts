export * from './alert';
export * from './contract';
export * from './findKeywordHits';
export * from './keywordHit';
export * from './keywordRule';
export * from './monitoring.config';
export * from './transcriptChunk';
export * from './transcriptSegment';
