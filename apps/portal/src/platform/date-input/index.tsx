import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { useControlStyles } from '../../components/field-frame';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme/theme';
import { localDay, localTime } from './days';
import type { DateInputProps } from './types';

export function DateInput(props: DateInputProps): ReactNode {
  const { value, onChange, min, max, label, invalid } = props;
  const { t } = useTranslation();
  const { scheme, colours } = useTheme();
  const format = useFormat();
  const control = useControlStyles();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = value ? format.day(value) : t('action.choose');

  const today = localDay(new Date());
  const start = value || (max && today > max ? max : min && today < min ? min : today);
  const calendar = {
    mode: 'date',
    value: localTime(start, 12),
    minimumDate: min && localTime(min, 1),
    maximumDate: max && localTime(max, 23),
  } as const;

  function openCalendar() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOpen(true);
    DateTimePickerAndroid.open({
      ...calendar,
      onValueChange: (_event, date) => onChange(localDay(date)),
    });
  }

  // iOS reports no change for the day that is already marked, so Done takes it.
  function accept() {
    onChange(start);
    close();
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={openCalendar}
        style={[control.box, invalid && control.invalid]}
      >
        <Text tone={value ? 'text' : 'quiet'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="calendar" size={18} />
      </Touchable>
      <Dialog
        open={open}
        title={label}
        onClose={close}
        footer={<Button label={t('action.done')} onPress={accept} />}
      >
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={format.locale}
          themeVariant={scheme}
          accentColor={colours.fill}
          onValueChange={(_event, date) => onChange(localDay(date))}
          style={styles.calendar}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 }, calendar: { alignSelf: 'center' } });
