import { test } from '../support/fixtures';
import { getButton, openRecordingTab } from '../support/walkSteps';

test('background location disclosure', async ({ app, page, capture }) => {
  await app.launchSignedIn({ permission: 'whileUsing' });
  await openRecordingTab(page);
  await getButton(page, 'Allow all the time').click();
  await capture('disclosure');
});
