import { expect, test } from './support/fixtures';
import { tapToGenerate } from './support/planSteps';
import {
  getButton,
  openRecordingTab,
  startRecording,
} from './support/walkSteps';

test('denied location disables Navigation until it is allowed in settings', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await tapToGenerate(page);
  await app.setPermission('denied');
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeHidden();

  await app.setPermission('always');

  await expect(getButton(page, 'Finish')).toBeVisible();
});

test('denied location disables Recording', async ({ app, page }) => {
  await app.launchSignedIn({ permission: 'denied' });
  await openRecordingTab(page);

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('Start asks again after "allow once" has expired', async ({
  app,
  page,
}) => {
  await app.launchSignedIn({ permission: 'undetermined' });

  await startRecording(page);

  await expect(
    page.getByText('Recording stops in the background'),
  ).toBeVisible();
});
