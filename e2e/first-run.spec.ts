import { expect, standIn, test } from './support/fixtures.js';
import { firstRun, pressSave, savePlace } from './support/places.js';

test('acceptance checks 1 and 2: search, save, read, and keep it through a reload', async ({ page }) => {
  await firstRun(page);
  await expect(page.getByText('Sample data', { exact: true }).first()).toBeVisible();
  await page.reload();
  await pressSave(page, 'Ber');
  await expect(page.getByText('Already saved').first()).toBeVisible();
  await page.goto('/places');
  await expect(page.getByRole('button', { name: /^Edit/ })).toHaveCount(1);
});

test('acceptance check 12: a reply with the fewest fields, at 30 °C and 60 %, feels like 33°', async ({
  page,
}) => {
  const time = new Date().toISOString();
  await standIn(page, 'forecast', () => ({
    fetchedAt: time,
    current: { tempC: 30, humidityPct: 60 },
    hourly: [{ time, tempC: 30 }],
  }));
  await page.goto('/');
  await savePlace(page, 'Ber');
  await expect(page.getByText('Feels like 33°')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 60.39299, longitude: 5.32415 } });

  test('the first launch opens on the current location, sent to two decimals', async ({ page }) => {
    const request = page.waitForRequest('**/v1/forecast?*');
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Current location' })).toBeVisible();
    expect(new URL((await request).url()).search).toBe('?lat=60.39&lon=5.32');
  });
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 4: it opens offline with stored weather and its age', async ({ page, context }) => {
    await firstRun(page);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText(/^Feels like/)).toBeVisible();
    await page.getByText(/^Updated .*\d\d:\d\d/).click();
    await expect(page.getByText("You're offline").first()).toBeVisible();
  });
});

for (const width of [320, 390]) {
  test(`−21° stays on one line at ${width} px`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    const time = new Date().toISOString();
    await standIn(page, 'forecast', () => ({ fetchedAt: time, current: { tempC: -21 }, hourly: [] }));
    await page.goto('/');
    await savePlace(page, 'Ber');
    const box = await page.getByRole('img', { name: '−21°C' }).boundingBox();
    expect(box.width).toBeGreaterThan(box.height);
  });
}
