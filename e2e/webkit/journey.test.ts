import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { OWNER } from '../../apps/server/test/support/portal';
import { usePortal } from '../../apps/server/test/support/use-portal';
import { plainReceipt } from '../support/receipts';
import { useWebKit } from './webdriver';

const HEADING = 'h1, h2, [role=heading]';

/** WebDriver cannot reach the system's file dialog, so the next one is answered from the page. */
const ANSWER_FILE_DIALOG = `
  const bytes = Uint8Array.from(atob(arguments[0]), letter => letter.charCodeAt(0));
  HTMLInputElement.prototype.click = function () {
    const chosen = new DataTransfer();
    chosen.items.add(new File([bytes], 'receipt.jpg', { type: 'image/jpeg' }));
    this.files = chosen.files;
    this.dispatchEvent(new Event('change'));
  };`;

const DARK_PIXELS = `
  const canvas = document.querySelector('[role=img] canvas');
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, at) => at % 4 === 0 && value < 100 && data[at + 3] > 0).length;`;

test('in WebKit, a customer signs in, pays by transfer and by card, and staff approve', async () => {
  const portal = await usePortal({ now: null, env: { WEB_DIR: resolve('dist/web') } });
  const customer = await portal.addNewCustomer(await portal.addBranch());
  await portal.addInvoice(customer, { amount: 4000 });
  const { open, see, press, type, run } = await useWebKit();

  await open(portal.url);
  await press(/^I'm a customer/);
  await type(/^Customer code/, customer.code);
  await type(/^PIN$/, customer.oneTimePin);
  await press(/^Sign in$/);
  await type(/^New PIN/, '0042');
  await type(/^Repeat the new PIN/, '0042');
  await press(/^Save PIN/);
  await see('[data-testid=balance]', /^\$40\.00$/);

  await press(/^Record transfer/);
  await type(/^Bank reference/, 'TRX-804211');
  await run(ANSWER_FILE_DIALOG, (await plainReceipt()).buffer.toString('base64'));
  await press(/^(Choose photo|Gallery)$/);
  await see('div', /^Ready · \d+ kB$/);
  await press(/^Submit/);
  await see(HEADING, /^Transfer under review/);
  const transfer = await run('return location.href');

  const signedIn = await run(`return localStorage.getItem('portal.session')`);
  await run(`localStorage.removeItem('portal.session')`);
  await open(`${portal.url}/staff/sign-in`);
  await type(/^Username/, OWNER.username);
  await type(/^Password$/, OWNER.password);
  await press(/^Sign in$/);
  await press(/^Review/);
  await press(/^Sample Customer/);
  await press(/^(See the photo to approve|Approve)/);
  await expect
    .poll(async () => (await portal.owner.read('/payments')).items[0].status, { timeout: 20_000 })
    .toBe('approved');

  await run(`localStorage.setItem('portal.session', arguments[0])`, signedIn);
  await open(transfer);
  await see(HEADING, /^Payment approved/);
  await press(/^View receipt/);
  await see('[role=img] canvas');
  expect(await run(DARK_PIXELS)).toBeGreaterThan(2000);

  await portal.addInvoice(customer, { amount: 6000 });
  await open(portal.url);
  await see('[data-testid=balance]', /^\$60\.00$/);
  await press(/^Pay now/);
  await press(/^Pay \$60/);
  await press(/^Approve/);
  await see(HEADING, /^Payment approved/);
  expect((await portal.owner.read(`/customers/${customer.id}`)).balance).toBe(0);
});
