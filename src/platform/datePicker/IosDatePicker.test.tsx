import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME } from '../../theme/themes';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const PROPS = { title: 'Date of birth', initialDate: new Date(1999, 2, 1), onConfirm: jest.fn(), onDismiss: jest.fn() };

const getNativePicker = () => screen.UNSAFE_getByType(DateTimePicker);

beforeEach(async () => {
  jest.clearAllMocks();
  renderRouter({
    index: () => (
      <PaperProvider theme={DARK_THEME}>
        <IosDatePicker {...PROPS} />
      </PaperProvider>
    ),
  });
  await screen.findByText('Date of birth');
});

it('confirms the selected date on Done', () => {
  fireEvent(getNativePicker(), 'valueChange', {}, new Date(2000, 4, 17));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(PROPS.onConfirm.mock.calls).toEqual([[new Date(2000, 4, 17)]]);
});

it('reports a dismissal on Cancel', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
});

it("follows the app's theme instead of the system's", () => {
  expect(getNativePicker()).toHaveProp('themeVariant', 'dark');
});
