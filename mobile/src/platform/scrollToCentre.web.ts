function middle(element: HTMLElement): number {
  const { x, width } = element.getBoundingClientRect();
  return x + width / 2;
}

/** Scrolls by a distance, since a right-to-left page counts positions from the other side. */
export function scrollToCentre(scroller: HTMLElement, child: HTMLElement, animated: boolean): void {
  scroller.scrollBy({
    left: middle(child) - middle(scroller),
    behavior: animated ? 'smooth' : 'instant',
  });
}
