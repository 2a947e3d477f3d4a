export * from './applyCallEvent';
export * from './callConfig';
export * from './callEvent';
export {ACCEPT_CALLBACK_DIGIT, DECLINE_CALLBACK_DIGIT, PROMPT_TEXTS} from './promptTexts';
export {getCallReference, type CallTransition} from './transition';
