import type {AppFixtureOptions} from './createAppFixture';
import {renderWithFixture} from './renderWithFixture';
import {App} from '../../../src/App';

/** Renders the whole app. It loads every feature, so prefer renderScreen for a single screen. */
export function renderApp(options: AppFixtureOptions = {}) {
  return renderWithFixture(fixture => <App {...fixture} />, options);
}
