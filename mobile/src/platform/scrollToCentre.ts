import type { ScrollView, View } from 'react-native';

/** Brings a child of a horizontal scroller's content to its middle, in either direction. */
export function scrollToCentre(scroller: ScrollView, child: View, animated: boolean): void {
  scroller
    .getNativeScrollRef()
    ?.measure((_x, _y, frameWidth) =>
      child.measure((x, _top, width) =>
        scroller.scrollTo({ x: Math.max(0, x + (width - frameWidth) / 2), animated }),
      ),
    );
}
