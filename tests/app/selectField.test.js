import { Platform } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import SelectField from '../../src/components/fields/SelectField';
import { createAppStore } from '../../src/redux/store';

const OPTIONS = [{ label: 'Cocoa', value: 'cocoa' }, { label: 'Coffee', value: 'coffee' }];

const show = (onChange) => {
  render(
    <Provider store={createAppStore().store}>
      <SelectField label="Commodity" value="coffee" options={OPTIONS} onChange={onChange} />
    </Provider>,
  );
  return screen.getByRole('combobox', { name: 'Commodity', value: { text: 'Coffee' } });
};

afterEach(() => jest.restoreAllMocks());

test('TalkBack reads the choice and can open the list', () => {
  const field = show(() => {});
  const open = jest.spyOn(screen.UNSAFE_getByType(Picker).instance, 'focus').mockImplementation(() => {});
  expect(field.props.accessibilityActions).toEqual([{ name: 'activate' }]);
  fireEvent(field, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(open).toHaveBeenCalledTimes(1);
});

test('on iOS a press opens the wheel', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const field = show(() => {});
  expect(screen.queryByText('Done')).toBeNull();
  fireEvent.press(field);
  expect(screen.getByText('Done')).toBeVisible();
});
