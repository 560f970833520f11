import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { COLORS } from '@/theme/colors';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// 22:30 on January 10 in São Paulo.
const PICKED_INSTANT = new Date('2027-01-11T01:30:00Z');

function buildProps() {
  return {
    date: '2027-01-20',
    maximumDate: '2027-01-23',
    locale: 'en-US',
    colorScheme: 'light',
    colors: COLORS.light,
    labels: { title: 'Choose a date', confirm: 'OK', cancel: 'Cancel' },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => DateTimePickerAndroid.open.mockClear());

describe('AndroidDatePicker', () => {
  it('opens at local noon, bounded by the end of the maximum date', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      value: new Date('2027-01-20T15:00:00Z'),
      maximumDate: new Date('2027-01-24T02:59:59.999Z'),
    });
  });

  it('does not reopen when its callbacks change', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the local date of the picked instant', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_INSTANT);

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-10');
  });
});

describe('IosDatePicker', () => {
  it('confirms the local date of the picked instant', () => {
    const props = buildProps();
    render(<IosDatePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_INSTANT);
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-10');
  });
});
