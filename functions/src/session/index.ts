import type {ServerFeature} from '../server';
import {listMemberships} from './listMemberships';
import {selectWorkspace} from './selectWorkspace';

export const sessionFeature: ServerFeature = {
  commandHandlers: {listMemberships, selectWorkspace},
};
