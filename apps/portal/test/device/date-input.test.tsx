import { addDays } from '@portal/contract';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { startI18n } from '../../src/i18n/i18n';
import { DateInput } from '../../src/platform/date-input';
import { localDay, localTime } from '../../src/platform/date-input/days';
import { androidCalendar } from '../phone/sheets';

beforeAll(() => startI18n('en'));

it('reports the day that the calendar showed, even late in the evening', async () => {
  const onChange = jest.fn();
  const timestamp = new Date(2027, 2, 14, 23, 30).getTime();
  androidCalendar.mockResolvedValue({ action: 'dateSetAction', timestamp });
  render(<DateInput label="Date" value="2027-03-15" max="2027-03-15" onChange={onChange} />);
  expect(screen.getByText('Mar 15, 2027')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Date' })));
  if (Platform.OS === 'ios') {
    const [calendar] = screen
      .UNSAFE_getByType(DateTimePicker)
      .findAllByType('RNDateTimePicker' as never);
    fireEvent(calendar!, 'change', { nativeEvent: { timestamp } });
  }
  expect(onChange.mock.calls).toEqual([['2027-03-14']]);
});

it('keeps its value when the calendar is dismissed', async () => {
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2027-03-15" onChange={onChange} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Date' })));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onChange).not.toHaveBeenCalled();
});

it("gives every day back unchanged through the device's zone", () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: 1, max: 23 }), (days, hour) => {
      const day = addDays('2024-01-01', days);
      return localDay(localTime(day, hour)) === day;
    }),
    { seed: 7 },
  );
});
