import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { plainReceipt } from './support/receipts';
import { expectError, fill, openStaff, press } from './support/staff';

test('an owner sets the logo and colour, and a stranger sees them', async ({
  page,
  browser,
  portal,
}) => {
  await openStaff(page, portal.owner, '/provider');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose logo');
  await (await chooser).setFiles(await plainReceipt());
  await expect(button(page, 'Remove logo')).toBeVisible();

  await fill(page, { Colour: 'yellow' });
  await press(page, 'Save');
  await expectError(page, 'Colour', /Enter a colour code/);
  await fill(page, { Colour: '#ffee00' });
  await expectAccessible(page);
  await press(page, 'Save');
  await expect.poll(async () => (await portal.owner.read('/portal')).colour).toBe('#ffee00');

  const stranger = await browser.newPage({ baseURL: portal.url, colorScheme: 'dark' });
  await stranger.goto('/');
  await expect(button(stranger, "I'm a customer")).toHaveCSS(
    'background-color',
    'rgb(255, 238, 0)',
  );
  await expect(stranger.locator('img[src*="/api/portal/logo"]').first()).toBeAttached();
  await stranger.emulateMedia({ colorScheme: 'light' });
  await expect(button(stranger, "I'm a customer")).not.toHaveCSS(
    'background-color',
    'rgb(255, 238, 0)',
  );
  await stranger.close();
});
