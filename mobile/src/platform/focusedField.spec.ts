import { TextInput } from 'react-native';
import { revealFocusedField } from './focusedField';

const between = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });

test.each([
  ['under the keyboard is brought above it', 500, true, [[{ y: 186 }]]],
  ['in view stays where it is', 300, true, []],
  ['of a sheet or another screen moves nothing', 500, false, []],
])('a focused field %s', (_, bottom, inside, scrolls) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(between(0, bottom));
  const scroller = { getNativeScrollRef: () => between(100, 400), scrollTo: jest.fn() };
  revealFocusedField(scroller, { ...between(50, 900), contains: () => inside });
  expect(scroller.scrollTo.mock.calls).toEqual(scrolls);
});
