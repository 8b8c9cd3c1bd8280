import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;
const PROPS = {
  title: 'Date of birth',
  initialDate: new Date(1999, 2, 1),
  maximumDate: new Date(2027, 0, 9),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDatePicker {...PROPS} />);
});

it('opens the dialog once, however often it renders', () => {
  screen.rerender(<AndroidDatePicker {...PROPS} onConfirm={jest.fn()} />);

  expect(open.mock.calls).toMatchObject([[{ mode: 'date', value: PROPS.initialDate, maximumDate: PROPS.maximumDate }]]);
});

it('confirms the picked date', () => {
  open.mock.calls[0][0].onValueChange({}, new Date(2000, 4, 17));

  expect(PROPS.onConfirm).toHaveBeenCalledWith(new Date(2000, 4, 17));
});

it.each(['onDismiss', 'onError'])('reports a dismissal on %s', (handlerName) => {
  open.mock.calls[0][0][handlerName]();

  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when it unmounts', () => {
  screen.unmount();

  expect(dismiss).toHaveBeenCalledWith('date');
});
