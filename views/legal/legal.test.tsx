import {readFileSync} from 'node:fs';
import {intl} from '../../i18n/intl';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {privacyPolicy} from './messages';

test('PRIVACY-POLICY.md has the text that the app shows', () => {
  const expectedBlocks = [
    `# ${intl.formatMessage(privacyPolicy.title)}`,
    intl.formatMessage(privacyPolicy.summary),
    ...privacyPolicy.sections.flatMap(({heading, body}) => [
      `## ${intl.formatMessage(heading)}`,
      intl.formatMessage(body),
    ]),
  ];

  expect(readFileSync('PRIVACY-POLICY.md', 'utf8').trim()).toBe(
    expectedBlocks.join('\n\n'),
  );
});

test('Close leaves the terms', async () => {
  const {openScreen} = await launchApp();
  await openScreen('Terms');
  await getVisibleScreen().findByText('Not for navigation');

  await pressTopBarButton('Close');

  expect(getVisibleScreen().queryByText('Not for navigation')).toBeNull();
});
