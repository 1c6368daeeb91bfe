import {userEvent} from '@testing-library/react-native';
import {
  createActiveEntitlement,
  createFakeBilling,
  type FakeStoreState,
} from '../../test/fakes/billing';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';

const findRow = async (state: Partial<FakeStoreState>) => {
  await launchApp({services: {billing: createFakeBilling(state)}});
  await pressTab('More');
  return getVisibleScreen().findByRole('button', {name: /Manage subscription/});
};

test('names the plan and the trial', async () => {
  const row = await findRow({
    entitlement: {...createActiveEntitlement('weekly'), inTrial: true},
  });

  expect(row).toHaveTextContent(/Weekly plan · free trial/);
});

test('says when the store cannot be opened', async () => {
  await userEvent.press(await findRow({isReachable: false}));

  expect(
    await getVisibleScreen().findByText(/Couldn’t open the store/),
  ).toBeTruthy();
});
