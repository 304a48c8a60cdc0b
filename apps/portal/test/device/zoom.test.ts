import { adjust, fitInside, FITTED, gesture } from '../../src/platform/zoom/view';

const frame = { width: 400, height: 400 };

it('keeps the point under the cursor in place', () => {
  const view = adjust(FITTED, { factor: 2, around: { x: 50, y: -30 } }, frame, frame);
  expect(view).toEqual({ scale: 2, x: -50, y: 30 });
});

it("stops a drag at the photo's edge", () => {
  const view = adjust({ ...FITTED, scale: 2 }, { by: { x: 900, y: -900 } }, frame, frame);
  expect(view).toEqual({ scale: 2, x: 200, y: -200 });
});

it("lets a long screenshot grow to the frame's width", () => {
  const fitted = fitInside({ width: 720, height: 14_400 }, frame);
  expect(adjust(FITTED, { factor: 100 }, fitted, frame).scale * fitted.width).toBe(frame.width);
});

it('reads two fingers moving apart as a zoom', () => {
  const fingers = (gap: number) => [-gap, gap].map(x => ({ x, y: 0 }));
  expect(gesture(fingers(10), fingers(30))).toMatchObject({ factor: 3, by: { x: 0, y: 0 } });
});
