import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {MenuView} from '@react-native-menu/menu';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DatePicker from '../../src/api/DatePicker';
import Menu from '../../src/api/Menu';
import {StoreContext} from '../../src/components/hooks/use_store';
import {THEMES} from '../../src/theme';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));

afterEach(() => jest.restoreAllMocks());

describe('Menu', () => {
  const {colors} = THEMES.light;
  const onPress = jest.fn();
  const sections = [
    [{title: 'Name', isChecked: true}],
    [{title: 'Delete', symbol: 'trash', isDestructive: true, onPress}],
  ];

  function renderMenu(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    render(<Menu sections={sections} />);
    return screen.UNSAFE_getByType(MenuView);
  }

  test('iOS gets inline sections with symbols', () => {
    expect(renderMenu('ios').props.actions).toMatchObject([
      {displayInline: true, subactions: [{title: 'Name', state: 'on'}]},
      {
        displayInline: true,
        subactions: [{image: 'trash', attributes: {destructive: true}}],
      },
    ]);
  });

  test('Android gets one flat list', () => {
    expect(renderMenu('android').props.actions).toEqual([
      {id: 'Name', title: 'Name', state: 'on', titleColor: colors.text},
      {id: 'Delete', title: 'Delete', titleColor: colors.danger},
    ]);
  });

  test('a chosen action calls its item', () => {
    fireEvent(renderMenu('ios'), 'pressAction', {
      nativeEvent: {event: 'Delete'},
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('DatePicker', () => {
  const value = new Date(2027, 0, 11, 9);

  function renderPicker(platform, mode) {
    jest.replaceProperty(Platform, 'OS', platform);
    const onChange = jest.fn();
    render(
      <StoreContext value={{clock: {is24Hour: true}}}>
        <DatePicker
          mode={mode}
          label="When"
          value={value}
          onChange={onChange}
        />
      </StoreContext>,
    );
    return onChange;
  }

  test('iOS shows a calendar inline', () => {
    renderPicker('ios', 'calendar');

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: 'date',
      display: 'inline',
      value,
    });
  });

  test('Android opens a dialog and reports its result', () => {
    const onChange = renderPicker('android', 'time');
    const pickedTime = new Date(2027, 0, 11, 18);

    fireEvent.press(screen.getByText('09:00'));
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    options.onValueChange({}, pickedTime);

    expect(options).toMatchObject({mode: 'time', is24Hour: true});
    expect(onChange).toHaveBeenCalledWith(pickedTime);
  });
});
