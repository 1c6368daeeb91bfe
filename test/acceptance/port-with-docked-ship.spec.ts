import {writeFile} from 'node:fs/promises';
import {getVisibleScreen, launchApp} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {openPort} from '../playwright/ports';
import {runServerModule} from '../playwright/server';

// A ship outside the catalog, so that the simulator does not move it.
const SHIPS_CSV = 'imo,mmsi,name,line\n1234567,235000001,Sea Lark,Lark Line\n';
// MMSI 235000001, "under way" at 0.2 kn, 1 km west of Nafplio. It is dated when it is read.
const POSITION_REPORT = '!AIVDM,1,1,,A,13P7@h@P021`AKdEOj03Q2l1P000,0*7B\n';

test('a ship at 0.2 kn, 1 km from a port, is listed under "Docked now"', async ({
  page,
}, testInfo) => {
  const shipsPath = testInfo.outputPath('ships.csv');
  const logPath = testInfo.outputPath('feed.nmea');
  await writeFile(shipsPath, SHIPS_CSV);
  await writeFile(logPath, POSITION_REPORT);
  await runServerModule('wakeline', 'import', 'ships', shipsPath);
  await runServerModule('wakeline', 'ingest', '--file', logPath);

  await launchApp(page);
  await openPort(page, 'Nafplio');

  const dockedSection = getVisibleScreen(page)
    .getByRole('heading', {name: 'Docked now'})
    .locator('../..');
  await expect(dockedSection.getByText('Sea Lark')).toBeVisible();
});
