import { contrast } from '@portal/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { transferForm } from '../support/seeding';
import { useDebtor, usePortal } from '../support/use-portal';
import { drawnIn, everyDocument } from './every-document';

const picture = (width: number, height: number, background = '#cc0000') =>
  sharp({ create: { width, height, channels: 4, background } });

test('the logo and a colour that keeps its contrast are on every document and page', async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  const { receipt } = await portal.addApprovedTransfer(customer, { amount: 100 });
  const drawn = async () =>
    Promise.all((await everyDocument(owner, customer, invoice, receipt)).map(drawnIn));
  for (const { pictures } of await drawn()) expect(pictures).toBe(0);

  expect(ok(await owner.patch('/portal', { colour: 'FE0' })).colour).toBe('#ffee00');
  const photo = await picture(600, 200).png().toBuffer();
  ok(await owner.post('/portal/logo', transferForm({ photo })));
  for (const { pictures, textColours } of await drawn()) {
    expect(pictures).toBe(1);
    expect(textColours).not.toContain('#1765cc');
    for (const colour of textColours)
      expect(contrast(colour, '#ffffff')).toBeGreaterThanOrEqual(4.5);
  }
  const { logo } = await portal.stranger.read('/portal');
  const page = await (await fetch(`${portal.url}/verify`)).text();
  expect(page).toContain(`src="${logo}"`);
  expect(page).toContain('--fill:#ffee00');

  ok(await owner.post('/portal/remove-logo'));
  expect(ok(await owner.patch('/portal', { colour: null }))).toMatchObject({
    colour: null,
    logo: null,
  });
  expect((await fetch(portal.url + logo)).status).toBe(404);
});

test('only the pixels of a logo are kept, under an address that changes with them', async () => {
  const portal = await usePortal();
  const addresses = new Set<string>();
  for (const colour of ['#cc0000', '#0000cc']) {
    const marked = picture(40, 90, colour).withExif({ IFD0: { Artist: 'SECRET' } });
    const photo = Buffer.concat([await marked.jpeg().toBuffer(), Buffer.from('<script>')]);
    ok(await portal.owner.post('/portal/logo', transferForm({ photo })));
    const { logo } = await portal.stranger.read('/portal');
    addresses.add(logo);
    const reply = await fetch(portal.url + logo);
    const bytes = Buffer.from(await reply.arrayBuffer());
    expect(reply.headers.get('cache-control')).toContain('immutable');
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
    expect(bytes.toString('latin1')).not.toMatch(/SECRET|script/);
  }
  expect(addresses.size).toBe(2);
  const [old] = addresses;
  expect((await fetch(portal.url + old)).headers.get('cache-control')).toBe('no-store');
});

test('a logo that is no whole JPEG or PNG is refused, as is a colour that is no code', async () => {
  const { owner, stranger } = await usePortal();
  const whole = await picture(300, 300).png().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const photo of [svg, whole.subarray(0, whole.length / 2), null])
    expect((await owner.post('/portal/logo', transferForm({ photo }))).status).toBe(422);
  for (const colour of ['red', '#12345', '#123456;}body{display:none', ''])
    expect((await owner.patch('/portal', { colour })).body.fields).toHaveProperty('colour');
  expect(await stranger.read('/portal')).toMatchObject({ colour: null, logo: null });
});
