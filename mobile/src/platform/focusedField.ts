import { type ScrollView, TextInput, type View } from 'react-native';

// Room for the field's border and an error beneath it.
const CLEARANCE = 36;

/** Scrolls to the field being typed in, if the keyboard has shortened its scroller past it. */
export function revealFocusedField(scroller: ScrollView | null, content: View | null): void {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scroller || !content?.contains(field)) return;
  const frame = scroller.getNativeScrollRef()?.getBoundingClientRect();
  if (!frame) return;
  const hidden = field.getBoundingClientRect().bottom + CLEARANCE - frame.bottom;
  const scrolled = frame.top - content.getBoundingClientRect().top;
  if (hidden > 0) scroller.scrollTo({ y: scrolled + hidden });
}
