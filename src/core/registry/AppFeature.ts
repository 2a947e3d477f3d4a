import type {Reducer} from '@reduxjs/toolkit';
import type {ComponentType, PropsWithChildren} from 'react';

import type {Call, Role} from '@domain';
import type {TranslationKey} from '@shared/i18n';
import type {IconName} from '@shared/nativeComponents';
import type {Tone} from '@shared/theme';

import type {RouteName, RouteProps, TabName} from './routes';

/** A Role is the minimum role in the open workspace. `signedIn` needs no open workspace. */
export type ScreenAccess = 'signedOut' | 'signedIn' | Role;

export interface SettingsRow {
  section: 'account' | 'callHandling' | 'workspace' | 'device';
  labelKey: TranslationKey;
  icon: IconName;
  tone: Tone;
}

export interface ScreenDefinition<Props = object> {
  component: ComponentType<Props>;
  access: ScreenAccess;
  /** A modal slides up and has no back gesture. Defaults to `card`. */
  presentation?: 'card' | 'modal';
  /** Lists a screen that has no required params in Settings. */
  settingsRow?: SettingsRow;
}

/** One view of the segmented control on the Calls or Messages tab. */
export interface TabSegment {
  tab: 'Calls' | 'Messages';
  id: string;
  labelKey: TranslationKey;
  minimumRole: Role;
  /** Fills the space under the control and provides its own scrolling. */
  component: ComponentType;
}

/** The places where a feature can render inside another feature's screen, with their props. */
export interface SlotProps {
  /** Mounted for as long as a workspace is open, for listeners and notifications. */
  background: object;
  /** Under the header of every screen, call screens included. */
  globalBanner: object;
  /** On the agent's Home, in the card under the status control. */
  homeFigures: object;
  /** On the agent's Home, under the status card. */
  homeSection: object;
  /** Over the agent's Home and the Calls tab. */
  floatingAction: object;
  /** At the right of the Calls tab's header. */
  callsHeaderAction: object;
  /** On the incoming-call and In-call screens, under the caller's name. */
  callContext: {call: Call};
  /** In the In-call control grid, between Hold and Note. */
  callControl: {call: Call};
}

/** Everything that a feature contributes to the app. Contributions appear in feature order. */
export interface AppFeature<Routes = object> {
  screens?: {[Name in keyof Routes & RouteName]: ScreenDefinition<RouteProps<Name>>};
  tabRoots?: Partial<Record<TabName, ComponentType>>;
  tabSegments?: TabSegment[];
  slots?: {[Name in keyof SlotProps]?: ComponentType<SlotProps[Name]>};
  /** Replaces Home, or renders its children to defer to the next override and the agent's Home. */
  homeOverride?: ComponentType<PropsWithChildren>;
  /** Keyed by slice name. The slices reset at sign-out and when the workspace changes. */
  reducers?: Record<string, Reducer>;
}
