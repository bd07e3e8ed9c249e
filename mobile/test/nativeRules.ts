import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';
import knownStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const accessibilityTypes = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility.js'),
  'utf8',
);
const membersOf = (type) =>
  new RegExp(`export type ${type} =([^;]+);`).exec(accessibilityTypes)[1].match(/\w+/g);

const ALLOWED = { role: membersOf('Role'), accessibilityRole: membersOf('AccessibilityRole') };

const isHost = (node) => typeof node.type === 'string';
const isControl = ({ props }) => props.accessible === true && 'onClick' in props;

function hostsAbove({ parent }) {
  return parent ? [...(isHost(parent) ? [parent] : []), ...hostsAbove(parent)] : [];
}

function textsIn({ children }) {
  return children.flatMap((child) =>
    typeof child === 'string' ? child : isHost(child) ? [] : textsIn(child),
  );
}

function faultsOf(node) {
  const { type, props } = node;
  const above = hostsAbove(node);
  const name = props.accessibilityLabel ?? props['aria-label'] ?? type;
  const ownTexts = textsIn(node);
  return [
    /^[a-z]/.test(type) && `<${type}> is a browser's element`,
    !/Text/.test(type) && ownTexts.length > 0 && `"${ownTexts[0]}" is outside a Text`,
    // A screen reader takes the outer one as a whole, and never reaches the inner.
    isControl(node) && above.some(({ props }) => props.accessible) && `${name} is inside a control`,
    ...Object.entries(ALLOWED).map(
      ([prop, values]) => props[prop] && !values.includes(props[prop]) && `${prop}=${props[prop]}`,
    ),
    ...Object.keys(StyleSheet.flatten(props.style) ?? {}).map(
      (key) => !(key in knownStyles) && `${name} has the unknown style ${key}`,
    ),
  ];
}

/** What a browser lets pass on the present screen, and a phone's views refuse or ignore. */
export function nativeFaults() {
  return [...new Set(screen.UNSAFE_root.findAll(isHost).flatMap(faultsOf).filter(Boolean))];
}
