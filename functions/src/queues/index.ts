import type {ServerFeature} from '../server';
import {createQueue, deleteQueue, setMemberSkills, updateQueue} from './commandHandlers';

export {addUserQueueWrites} from './membership';

export const queueFeature: ServerFeature = {
  commandHandlers: {createQueue, updateQueue, deleteQueue, setMemberSkills},
};
