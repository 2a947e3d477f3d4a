import type {IvrDailyCount} from './ivrDailyCount';
import type {IvrMenu, IvrVersion} from './ivrMenu';

export const ivrCommands = {};

export type IvrErrorCode = never;

export interface IvrCollections {
  ivrMenus: IvrMenu;
  ivrVersions: IvrVersion;
  ivrDailyCounts: IvrDailyCount;
}
