import {userEvent} from '@testing-library/react-native';
import licences from '../../assets/licences.json';
import {dependencies} from '../../package.json';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';

test('`npm run generate:licences` was run after the last dependency change', () => {
  expect(licences.map(({name}) => name)).toEqual([
    'Fraunces',
    'Inter',
    ...Object.keys(dependencies),
  ]);
});

test('pressing a row shows its licence text', async () => {
  const {openScreen} = await launchApp();
  await openScreen('Licences');

  await userEvent.press(await getVisibleScreen().findByText('Inter'));

  expect(getVisibleScreen().getByText(/SIL Open Font License/)).toBeVisible();
});
