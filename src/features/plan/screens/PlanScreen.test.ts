import {screen} from '@testing-library/react-native';

import {buildPlan} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';

import {PlanScreen} from './PlanScreen';

function renderPlanScreen(contactEmail: string | null) {
  const offer = {
    ...buildPlan({id: 'starter', name: 'Starter', features: []}),
    monthlyPrice: {minorUnits: 4900, currency: 'USD'},
  };
  return renderScreen(PlanScreen, {
    member: {role: 'admin'},
    plan: {features: ['dialer']},
    commands: {getPlanCatalog: () => ({offers: [offer], contactEmail}), restorePlan: () => offer},
  });
}

it('names the features that a downgrade removes', async () => {
  const {user} = await renderPlanScreen(null);

  await user.press(screen.getByRole('button', {name: 'Choose Starter'}));

  expect(screen.getByText(/You’ll lose: Auto dialer. Nothing is deleted./)).toBeOnTheScreen();
});

it('names the operator in place of a purchase button', async () => {
  await renderPlanScreen('plans@operator.example');

  expect(screen.getByText('Ask plans@operator.example.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Choose Starter'})).toBeNull();
});

it('names the plan of a restored purchase', async () => {
  const {user} = await renderPlanScreen(null);

  await user.press(screen.getByRole('button', {name: 'Restore purchase'}));

  expect(screen.getByText('You’re on the Starter plan')).toBeOnTheScreen();
});

it('reports a restore that finds no other plan', async () => {
  const {user, backend} = await renderPlanScreen(null);
  backend.commandHandlers.restorePlan = () => buildPlan();

  await user.press(screen.getByRole('button', {name: 'Restore purchase'}));

  expect(
    screen.getByText('Nothing new found. You’re still on the Business plan.'),
  ).toBeOnTheScreen();
});

it('shows the usage although the catalog fails to load', async () => {
  await renderScreen(PlanScreen, {
    member: {role: 'admin'},
    prepare: ({backend}) => backend.failCommand('getPlanCatalog', 'timeout'),
  });

  expect(screen.getByText('1 of 500')).toBeOnTheScreen();
});
