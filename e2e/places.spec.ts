import { expect, test } from './support/fixtures.js';
import { savePlace } from './support/places.js';

const NAME = '<b>"Hjem"</b> 🏠 بيت';

test('places saved from two tabs are renamed, moved, deleted and brought back', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await Promise.all([page.goto('/'), secondTab.goto('/')]);
  await savePlace(secondTab, 'Bergen');
  await savePlace(page, 'Denver');
  await page.goto('/places');
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const expectOrder = (...names) =>
    expect
      .poll(() =>
        page.getByRole('button', { name: /^Edit/ }).evaluateAll((rows) => rows.map((row) => row.ariaLabel)),
      )
      .toEqual(names.map((name) => `Edit ${name}`));
  await expectOrder('Bergen', 'Denver');

  await press('Edit Bergen');
  await page.getByRole('textbox', { name: 'Name' }).fill(NAME);
  await press('Move down');
  await press('Done');
  await expectOrder('Denver', NAME);

  await press('Edit Denver');
  await press('Delete');
  await press('Undo');
  await expectOrder('Denver', NAME);

  await page.reload();
  await press(`Edit ${NAME}`);
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await press('Done');
  await expectOrder('Denver', 'Bergen');
});

test('an unknown or stale link lands on Home', async ({ page }) => {
  for (const path of ['/nowhere', '/place/gone/air']) {
    await page.goto(path);
    await expect(page.getByText('Add a city to start')).toBeVisible();
  }
});
