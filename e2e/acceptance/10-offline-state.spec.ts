import { expect, test } from '../fixtures';

test('acceptance 10: offline, Send shows the banner and cannot be confirmed', async ({
  app,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  await app.setNetworkConnected(false);

  await app.pressButton('Send');

  await expect(app.getText('You’re offline.')).toBeVisible();
  await expect(
    app.getText('Connect to the internet to continue.')
  ).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
});
