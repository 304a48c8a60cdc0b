import type { Page } from '@playwright/test';
import { ok } from '../apps/server/test/support/portal';
import { PIN } from '../apps/server/test/support/seeding';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, live, openHome, stored } from './support/home';
import { homeStates } from './support/home-states';
import { enterCodeAndPin, signIn } from './support/sign-in';

test.use({ serviceWorkers: 'block' });

const early = (page: Page) => page.locator('#early');

/** Holds back the requests to `url`, and gives the function that lets them through. */
async function hold(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.fallback()));
  return release;
}

/** Opens an address with the app's code held back, and gives the function that lets it through. */
async function openWithoutApp(page: Page, path: string) {
  const release = await hold(page, '**/assets/*.js');
  await page.goto(path, { waitUntil: 'commit' });
  await expect(early(page)).toBeVisible();
  return release;
}

async function takeOver(page: Page, release: () => void) {
  release();
  await expect(early(page)).toHaveCount(0);
}

function countSignIns(page: Page) {
  const sent = { count: 0 };
  page.on('request', request => (sent.count += Number(request.url().endsWith('/auth/customer'))));
  return sent;
}

/** Each text, field and control in view, with its place, size, type and colours. */
const drawing = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const view = document.querySelector('#early') ?? document.querySelector('#root')!;
    return [...view.querySelectorAll('*')].flatMap(element => {
      const text = element.children.length ? '' : element.textContent.replace(/\d+:\d\d.*/, '');
      const { x, y, width, height } = element.getBoundingClientRect();
      if (!width || !(text || element.matches('button, input, [role=tab]'))) return [];
      const { color, font, backgroundColor, borderRadius } = getComputedStyle(element);
      // The width of the "Updated" time changes with the minute.
      const box = element.closest('[data-testid=refresh]') ? [y] : [x, y, width, height];
      const look = text ? [color, font] : [backgroundColor, borderRadius];
      return [element.tagName, text, element.ariaLabel, ...box.map(Math.round), ...look].join(' ');
    });
  });

async function expectSameInApp(page: Page, path: string, shown: string | RegExp) {
  const release = await openWithoutApp(page, path);
  await expect(early(page).getByText(shown).first()).toBeVisible();
  await expect(early(page).getByRole('progressbar', { includeHidden: true })).toHaveCount(0);
  const before = await drawing(page);
  await takeOver(page, release);
  await expect.poll(async () => (await drawing(page)).sort()).toEqual(before.sort());
}

for (const [name, use] of Object.entries({
  'a small phone': { viewport: { width: 360, height: 640 } },
  'a dark desktop in Spanish': {
    viewport: { width: 1280, height: 800 },
    colorScheme: 'dark',
    locale: 'es-CO',
  },
} as const)) {
  test.describe(name, () => {
    test.use(use);

    test('nothing moves when the app takes over', async ({ page, portal, debtor }) => {
      ok(await portal.owner.patch('/portal', { colour: '#b4236e' }));
      await expectSameInApp(page, '/', /Language|Idioma/);
      await expectSameInApp(page, '/sign-in?code=ABCD2345', /555/);
      for (const state of ['several invoices', 'cut off with a transfer under review']) {
        const customer = await portal.addCustomer(debtor.branch);
        await homeStates[state]!.arrange(portal, customer);
        await signIn(page, customer.api.token);
        await expectSameInApp(page, '/home', customer.name);
      }
    });
  });
}

test('a stranger signs in and sees Home with none of the app loaded', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const name = '<img src=x> & "Sons"';
  ok(await portal.owner.patch(`/customers/${customer.id}`, { name }));
  const signIns = countSignIns(page);
  const release = await openWithoutApp(page, '/');
  await button(page, "I'm a customer").click();
  await expect(page).toHaveURL('/sign-in');
  await enterCodeAndPin(page, customer.code, '909172');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('PIN', { exact: true }).fill(PIN);
  await page.keyboard.press('Enter');
  await expect(early(page).getByTestId('balance')).toHaveText('$25.00');
  await expect(early(page).getByRole('heading', { name })).toBeVisible();
  await expectAccessible(page);

  await takeOver(page, release);
  await expect(live(page).getByTestId('balance')).toHaveText('$25.00');
  await expect(page).toHaveURL('/home');
  expect(await stored(page)).toContain('portal.session');
  expect(signIns.count).toBe(2);
});

test('typing goes on through the takeover, from the same caret', async ({ page, debtor }) => {
  const release = await openWithoutApp(page, `/sign-in?code=${debtor.customer.code}`);
  await page.getByLabel('PIN', { exact: true }).pressSequentially(PIN[0] + PIN.slice(-1));
  await page.keyboard.press('ArrowLeft');
  await takeOver(page, release);
  await page.keyboard.type(`${PIN.slice(1, -1)}\n`);
  await expect(live(page).getByTestId('balance')).toBeVisible();
});

test('a refusal, and a sign-in on its way, pass to the app without being sent again', async ({
  page,
  debtor: { customer },
}) => {
  const signIns = countSignIns(page);
  let release = await openWithoutApp(page, '/sign-in');
  await enterCodeAndPin(page, customer.code, '909172');
  const refusal = await page.getByRole('alert').innerText();
  await takeOver(page, release);
  await expect(page.getByRole('alert')).toHaveText(refusal);

  const answer = await hold(page, '**/api/auth/customer');
  release = await openWithoutApp(page, '/sign-in');
  await enterCodeAndPin(page, customer.code, PIN);
  await takeOver(page, release);
  answer();
  await expect(live(page).getByTestId('balance')).toBeVisible();
  expect(signIns.count).toBe(2);
});

test('a one-time PIN that was sent early leads to choosing a PIN', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { oneTimePin } = ok(await portal.owner.post(`/customers/${customer.id}/reset-pin`));
  const release = await openWithoutApp(page, '/sign-in');
  const answered = page.waitForResponse('**/api/auth/customer');
  await enterCodeAndPin(page, customer.code, oneTimePin);
  await answered;
  await takeOver(page, release);
  await expect(page).toHaveURL('/new-pin');
});

test.describe('a return visit', () => {
  test.beforeEach(async ({ page, debtor }) => {
    await openHome(page, debtor.customer);
    await expect.poll(() => stored(page)).toContain('Sample Customer');
  });

  test('shows saved figures as loading, then current ones, with no app', async ({
    page,
    portal,
    debtor,
  }) => {
    await portal.addInvoice(debtor.customer);
    const answer = await hold(page, '**/api/home');
    await openWithoutApp(page, '/home');
    await expect(page.getByTestId('balance')).toHaveText('$25.00');
    await expect(page.getByText(/^Updated .*\d:\d\d/)).toBeVisible();
    await expect(button(page, /^Refresh/)).toHaveAttribute('aria-busy', 'true');
    answer();
    await expect(page.getByTestId('balance')).toHaveText('$50.00');
    await expect(button(page, /^Refresh/)).toHaveAttribute('aria-busy', 'false');

    await page.route('**/api/home', route => route.abort());
    await button(page, /^Refresh/).click();
    await expect(page.getByRole('status').filter({ hasText: /offline/i })).toBeVisible();
  });

  test('keeps its last frame only while that is the latest known', async ({
    page,
    portal,
    debtor,
  }) => {
    const frame = () => page.evaluate(() => localStorage.getItem('portal.homeFrame'));
    const name = '<img src=x> & "Sons"';
    ok(await portal.owner.patch(`/customers/${debtor.customer.id}`, { name }));
    const release = await openWithoutApp(page, '/home');
    await expect.poll(frame).toContain('&lt;img');
    await takeOver(page, release);

    // With only the page's first script, the frame is all that there is.
    await page.route('/', async route => {
      const response = await route.fetch();
      const html = await response.text();
      await route.fulfill({ response, body: html.slice(0, html.lastIndexOf('<script>')) });
    });
    await page.goto('/');
    await expect(early(page).getByRole('heading', { name })).toBeVisible();
    await expect(button(page, /^Refresh. Updated/)).toHaveAttribute('aria-busy', 'true');
    await expect(page.getByText('Due in 2 days')).toBeVisible();
    await page.clock.setSystemTime(Date.now() + 86_400_000);
    await page.reload();
    await expect(page.getByTestId('balance')).toBeVisible();
    await expect(page.getByTestId('countdown')).toHaveCount(0);

    await takeOver(page, await openWithoutApp(page, '/home'));
    await portal.addInvoice(debtor.customer);
    await button(page, /^Refresh/).click();
    await expect.poll(frame).toBeNull();
  });

  test('its buttons lead where they do in the app', async ({ page }) => {
    let release = await openWithoutApp(page, '/home');
    await page.getByRole('tab', { name: 'Inbox' }).click();
    await expect(page).toHaveURL('/inbox');
    await page.goBack({ waitUntil: 'commit' });
    await button(page, 'Pay now').click();
    await takeOver(page, release);
    await expect(page.getByTestId('sheet')).toBeVisible();

    // This press begins before the app has started, and ends after.
    release = await openWithoutApp(page, '/home');
    await button(page, 'Record transfer').hover();
    await page.mouse.down();
    release();
    await expect(live(page).getByTestId('balance')).toBeAttached();
    await page.mouse.up();
    await expect(live(page).getByRole('heading', { level: 1, name: /transfer/i })).toBeVisible();
    await expect(early(page)).toHaveCount(0);
    await expect(page).toHaveURL('/transfer');
  });

  test('its countdown follows the day, and it ends with the sign-in', async ({ page }) => {
    await hold(page, '**/api/home');
    await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
    await openWithoutApp(page, '/home');
    await expect(early(page).getByText('Due today')).toBeVisible();

    await page.clock.setSystemTime('2200-01-01');
    await page.goto('/home', { waitUntil: 'commit' });
    await expect(page.locator('script[type=module]')).toBeAttached();
    await expect(early(page)).toHaveCount(0);
  });

  test('goes as soon as the server refuses the sign-in', async ({ page, portal, debtor }) => {
    await page.goto('/icons/favicon.png');
    ok(await portal.owner.post(`/customers/${debtor.customer.id}/reset-pin`));
    const release = await openWithoutApp(page, '/home');
    await expect(page.getByTestId('balance')).toHaveCount(0);
    await takeOver(page, release);
    await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  });
});

test('a device that turns dark while the app starts gets the dark theme', async ({ page }) => {
  // Each query turns dark just before it is listened to, so no event tells of the change.
  await page.addInitScript(() => {
    const real = matchMedia.bind(window);
    window.matchMedia = text => {
      if (!text.includes('color-scheme')) return real(text);
      const turn = () => (query.matches = true);
      const query = { matches: false, addListener: turn, addEventListener: turn };
      return query as unknown as MediaQueryList;
    };
  });
  await takeOver(page, await openWithoutApp(page, '/'));
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
