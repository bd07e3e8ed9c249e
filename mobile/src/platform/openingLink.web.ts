export function openingLink(): string {
  return location.href;
}

export function forgetOpeningLink(): void {
  history.replaceState(null, '', '/');
}
