export type {AppFixture, AppFixtureOptions} from './createAppFixture';
export {FAKE_PASSWORD} from './FakeAuthClient';
export * from './renderScreen';
export {advanceTime, applyChange} from './renderWithFixture';
