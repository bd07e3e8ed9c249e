import DayDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderOnPhone } from '../../test/render';
import { DateField } from './DateField';

const near = new Date(2027, 2, 4, 9, 30, 15);
const chosen = new Date(2027, 2, 6, 22, 45);

function openField(mode) {
  const onChange = jest.fn();
  renderOnPhone(
    <DateField label="When" mode={mode} value="" near={near.toISOString()} onChange={onChange} />,
  );
  fireEvent.press(screen.getByLabelText('When: Choose'));
  return onChange;
}

if (Platform.OS === 'ios') {
  // As the native wheel reports a turn, so that the library's own code is run too.
  const turnWheel = (date) => {
    const wheel = screen.UNSAFE_root.find(({ type }) => type === 'RNDateTimePicker');
    act(() => wheel.props.onChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }));
  };

  test('the wheel opens on a nearby time, which counts as chosen until it is turned', () => {
    const onChange = openField('datetime');
    expect(onChange).toHaveBeenLastCalledWith(new Date(2027, 2, 4, 9, 30).toISOString());
    turnWheel(chosen);
    expect(onChange).toHaveBeenLastCalledWith(chosen.toISOString());
  });

  test("a date is the day on the phone's calendar", () => {
    const onChange = openField('date');
    turnWheel(chosen);
    expect(onChange).toHaveBeenLastCalledWith('2027-03-06');
  });
} else {
  const day = { action: 'dateSetAction', timestamp: +new Date(2027, 2, 6, 9, 30), utcOffset: 0 };
  const time = { action: 'timeSetAction', timestamp: +chosen, utcOffset: 0 };
  const answers = (dayAnswer, timeAnswer?) => {
    jest.mocked(DayDialog.open).mockReset().mockResolvedValue(dayAnswer);
    jest.mocked(TimeDialog.open).mockReset().mockResolvedValue(timeAnswer);
  };

  test('asks for the day, and then for the time on that day', async () => {
    answers(day, time);
    const onChange = openField('datetime');
    await waitFor(() => expect(onChange.mock.calls).toEqual([[chosen.toISOString()]]));
    expect(DayDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: +near }));
    expect(TimeDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: day.timestamp }));
  });

  test('giving up at the time changes nothing', async () => {
    answers(day, { action: 'dismissedAction' });
    const onChange = openField('datetime');
    await waitFor(() => expect(TimeDialog.open).toHaveBeenCalled());
    await act(async () => {});
    expect(onChange).not.toHaveBeenCalled();
  });

  test("a date is the day on the phone's calendar", async () => {
    answers(day);
    const onChange = openField('date');
    await waitFor(() => expect(onChange.mock.calls).toEqual([['2027-03-06']]));
    expect(TimeDialog.open).not.toHaveBeenCalled();
  });
}
