import type {ServerFeature} from '../server';
import {cancelCallback} from './cancelCallback';
import {claimCallback} from './claimCallback';

export const callbackFeature: ServerFeature = {commandHandlers: {cancelCallback, claimCallback}};
