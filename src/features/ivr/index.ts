import type {AppFeature} from '@core/registry';

export type IvrRoutes = {IvrMenus: undefined; IvrEditor: {menuId: string}};

export const ivrFeature: AppFeature<IvrRoutes> = {};
