export function onBackPress(handle: () => void): () => void {
  const listener = ({ key }: KeyboardEvent): void => void (key === 'Escape' && handle());
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}
