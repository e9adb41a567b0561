import { test } from './support/fixtures';
import { signIn } from '../e2e/support/backOffice';
import { BACK_OFFICE_TOURS } from '../e2e/support/backOfficeTours';

for (const [tourName, runTour] of Object.entries(BACK_OFFICE_TOURS)) {
  test(`back office: ${tourName}`, async ({ page, captureScreen }) => {
    await signIn(page);
    await runTour(page, (pageName) => captureScreen(pageName, { fullPage: true }));
  });
}
