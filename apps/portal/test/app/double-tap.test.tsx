import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../../src/components/touchable';

it('keeps the second tap of a double tap from the control that took the place of the first', () => {
  const pressed: string[] = [];
  render(
    <>
      {['confirm', 'row'].map(name => (
        <Touchable key={name} testID={name} onPress={() => pressed.push(name)} />
      ))}
    </>,
  );
  const tap = (name: string, timestamp: number, pageY = 300) =>
    fireEvent.press(screen.getByTestId(name), { nativeEvent: { timestamp, pageX: 100, pageY } });
  tap('confirm', 0);
  tap('row', 150);
  expect(pressed).toEqual(['confirm']);
  tap('row', 1000);
  tap('row', 1150);
  tap('confirm', 1300, 400);
  expect(pressed).toEqual(['confirm', 'row', 'row', 'confirm']);
});
