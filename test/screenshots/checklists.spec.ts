import {getVisibleScreen, launchApp, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {
  addChecklist,
  addChecklistItem,
  openChecklists,
  tickFirstItems,
} from '../playwright/checklists';
import {addCruise, fillField, getCruiseDates} from '../playwright/cruises';
import {test} from '../playwright/fixtures';

test('standalone checklists @main', async ({page}) => {
  await launchApp(page);
  await openChecklists(page);
  await captureScreen(page, 'checklists-empty');

  await pressButton(page, 'New checklist');
  await captureScreen(page, 'checklists-new');

  await pressButton(page, 'Create checklist');
  await tickFirstItems(page, 3);
  await captureScreen(page, 'checklist');

  await pressButton(page, 'Edit Medication');
  await captureScreen(page, 'checklist-edit-item');
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'checklist-undo');
});

test('a blank checklist with unusual texts', async ({page}) => {
  await launchApp(page);
  await openChecklists(page);
  await addChecklist(
    page,
    'Blank',
    'Everything to sort out before the world cruise, お土産も',
  );
  await captureScreen(page, 'checklist-empty');

  await addChecklistItem(page, 'パスポートとビザを確認する');
  await addChecklistItem(
    page,
    'Ask the neighbours to water the tomatoes, forward the post and move the car every second week',
  );
  await addChecklistItem(page, 'Купить адаптер 🔌');
  await tickFirstItems(page, 3);
  await fillField(page, 'Add an item', 'Far too long. '.repeat(20));
  await captureScreen(page, 'checklist-unusual');

  await pressButton(page, 'Edit checklist');
  await captureScreen(page, 'checklist-rename');
});

test('checklists of a cruise @main', async ({page}) => {
  await launchApp(page);
  await addCruise(page, {
    shipName: 'Icon of the Seas',
    ...(await getCruiseDates(page, 30)),
  });
  await getVisibleScreen(page).getByText('30 days').click();
  await addChecklist(page, 'Packing');
  await tickFirstItems(page, 3);
  await captureScreen(page, 'checklist-of-cruise');

  await pressButton(page, 'Back');
  await addChecklist(page, 'Shore excursions');
  await tickFirstItems(page, 4);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'my-cruises-checklist-progress');

  await openChecklists(page);
  await addChecklist(page, 'Blank', 'Ships to sail on one day');
  await pressButton(page, 'Back');
  await captureScreen(page, 'checklists');
});
