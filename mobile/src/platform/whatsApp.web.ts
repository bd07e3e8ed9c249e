/** A new tab, as leaving the page would lock the app. */
export function openChat(digits: string): Promise<boolean> {
  // With "noopener" the result is always null, which would hide a blocked tab.
  const tab = window.open(`https://wa.me/${digits}`, '_blank');
  if (tab) tab.opener = null;
  return Promise.resolve(tab !== null);
}
