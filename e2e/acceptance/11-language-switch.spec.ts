import { expect, test } from '../fixtures';

const tabs = [
  {
    english: 'History',
    name: 'Ibikorwa',
    text: 'Bitsa amafaranga utangire kwishyura.',
  },
  { english: 'Loans', name: 'Inguzanyo', text: 'Gusaba inguzanyo' },
  { english: 'Home', name: 'Ahabanza', text: 'Amafaranga asigaye' },
  { english: 'Profile', name: 'Umwirondoro', text: 'Ururimi' },
];

test('acceptance 11: switching to Kinyarwanda changes all tabs at once', async ({
  app,
  page,
  startSignedIn,
}) => {
  await startSignedIn();
  // Mount every tab in English first.
  for (const { english } of tabs) {
    await page.getByRole('tab', { name: english }).click();
  }

  await page.getByRole('radio', { name: 'Ikinyarwanda' }).click();

  for (const { name, text } of tabs) {
    await page.getByRole('tab', { name }).click();
    await expect(app.getText(text).first()).toBeVisible();
  }
  await expect(page.getByText('No transactions yet')).toHaveCount(0);
});
