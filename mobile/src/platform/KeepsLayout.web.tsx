import type { ReactNode } from 'react';

const RULE = `
  [style*='display: none']:has(style[data-keeps-layout]) {
    display: flex !important;
    position: absolute;
    inset: 0;
    visibility: hidden;
  }`;

/**
 * Keeps the screen it stands in laid out while another covers it. The navigator would take it out
 * of the layout, and a virtualised list would then measure its rows as empty and lose its place.
 */
export function KeepsLayout(): ReactNode {
  return <style data-keeps-layout>{RULE}</style>;
}
