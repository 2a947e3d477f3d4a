import type {ServerFeature} from '../server';
import {createIvrMenu, deleteIvrMenu, saveIvrDraft} from './drafts';
import {discardIvrDraft, publishIvrMenu} from './publishing';

export {createIvrMenu, saveIvrDraft};

export const ivrFeature: ServerFeature = {
  commandHandlers: {createIvrMenu, saveIvrDraft, publishIvrMenu, discardIvrDraft, deleteIvrMenu},
};
