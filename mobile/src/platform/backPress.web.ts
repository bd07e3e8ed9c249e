const handlers: (() => void)[] = [];

// As with Android's back button, only the newest handler answers.
document.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), true);

export function onBackPress(handle: () => void): () => void {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
