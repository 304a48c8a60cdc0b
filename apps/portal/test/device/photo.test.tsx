import { LIMITS } from '@portal/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import i18next from 'i18next';
import sharp from 'sharp';
import { Button } from '../../src/components/button';
import { startI18n } from '../../src/i18n/i18n';
import { useCamera } from '../../src/platform/camera';
import { appendPhoto, copyPhoto, pickPhoto } from '../../src/platform/photo';
import { fitArea } from '../../src/platform/photo/budget';
import { photoStore } from '../../src/platform/photo/store';
import type { PhotoOutcome } from '../../src/platform/photo/types';
import { camera } from '../phone/camera';
import { disk } from '../phone/disk';
import { gallery } from '../phone/sheets';
import { isUpright, NOT_AN_IMAGE, sidewaysPhoto } from '../support/pictures';

beforeAll(() => startI18n('en').then(() => i18next.loadNamespaces('device')));

async function stored(outcome: PhotoOutcome) {
  if (outcome.status !== 'ready') throw new Error(`The photo is ${outcome.status}`);
  return { ...outcome.photo, jpeg: disk.read((await photoStore.open(outcome.photo.id))!.uri) };
}

describe('the gallery', () => {
  it('turns a sideways 12-megapixel photo into an upright JPEG of at most 500 kB', async () => {
    gallery.choose(await sidewaysPhoto(3000, 4000, 14));
    const { jpeg, bytes } = await stored(await pickPhoto());
    expect(await sharp(jpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1500,
      height: 2000,
    });
    expect(await isUpright(jpeg)).toBe(true);
    expect(bytes).toBeLessThanOrEqual(500_000);
    expect(disk.files.size).toBe(1);
  });

  it('keeps nothing when the conversion fails', async () => {
    gallery.choose(NOT_AN_IMAGE);
    expect(await pickPhoto()).toEqual({ status: 'unreadable' });
    expect(disk.files.size).toBe(0);
  });

  it('tells a cancel from an error', async () => {
    expect(await pickPhoto()).toEqual({ status: 'cancelled' });
    gallery.reply = { errorCode: 'others', errorMessage: 'Unsupported file type' };
    expect(await pickPhoto()).toEqual({ status: 'failed' });
  });
});

describe('the camera', () => {
  async function pressCamera() {
    let outcome!: Promise<PhotoOutcome>;
    function Form() {
      const { takePhoto, view } = useCamera();
      return (
        <>
          <Button label="Camera" onPress={() => void (outcome = takePhoto())} />
          {view}
        </>
      );
    }

    render(<Form />);
    fireEvent.press(await screen.findByRole('button', { name: 'Camera' }));
    return () => act(() => outcome);
  }

  it('asks for permission, takes the photo and closes', async () => {
    camera.scene = await sidewaysPhoto();
    const outcome = await pressCamera();
    fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
    expect(await isUpright((await stored(await outcome())).jpeg)).toBe(true);
    expect(screen.queryByText('Take photo')).toBeNull();
  });

  it.each([
    ['no_camera', { present: false }],
    ['denied', { answer: 'not-determined' }],
    ['blocked', { answer: 'denied' }],
    ['blocked', { status: 'restricted' }],
  ])('reports %s for %j', async (status, state) => {
    Object.assign(camera, state);
    expect(await (await pressCamera())()).toEqual({ status });
  });

  it.each([
    ['cancelled', 'Close'],
    ['failed', 'Take photo'],
  ])('reports %s after "%s" with no picture', async (status, name) => {
    const outcome = await pressCamera();
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
    expect(await outcome()).toEqual({ status });
  });
});

describe("a draft's photo", () => {
  it('can come from the server, and is reported when it is gone', async () => {
    const bytes = Uint8Array.from(await sidewaysPhoto()).buffer;
    const photo = await stored(await copyPhoto(async () => bytes));
    expect(await appendPhoto(new FormData(), photo)).toBe(true);
    await photoStore.discard(photo.id);
    expect(await appendPhoto(new FormData(), photo)).toBe(false);
    expect(disk.files.size).toBe(0);
  });
});

describe('the size budget', () => {
  it('keeps a long screenshot wide enough to read', () => {
    expect(fitArea({ width: 1080, height: 12_000 }, 3_000_000)).toEqual({
      width: 720,
      height: 8000,
    });
  });

  it("never enlarges a photo or passes the server's pixel limit", () => {
    const side = fc.integer({ min: 1, max: 40_000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const fitted = fitArea({ width, height }, 3_000_000);
        const area = fitted.width * fitted.height;
        return (
          fitted.width <= width && fitted.height <= height && area > 0 && area <= LIMITS.photoPixels
        );
      }),
      { seed: 7 },
    );
  });
});
