import { pressBack, receiveLink, routeNames, settle, startApp, unlockApp } from './app';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { randomUUID } from 'node:crypto';
import { queryClient } from '../src/api/queryClient';
import { linkConfig } from '../src/navigation/links';
import { nativeFaults } from './nativeRules';
import { network } from './network';
import { ID, TOMORROW } from './samples';

const RIDE = 'origin=cairo&dest=alexandria&seats=1';
const QUERIES = {
  Results: `${RIDE}&date=${TOMORROW}`,
  Trip: RIDE,
  Book: RIDE,
  Compare: `trips=${ID}~cairo~alexandria,${randomUUID()}~cairo~alexandria`,
};

const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));

function expectSound(where) {
  const failed = queryClient.getQueryCache().findAll({ predicate: ({ state }) => !!state.error });
  expect({
    where,
    faults: nativeFaults(),
    loading: screen.queryAllByLabelText(/^(Loading|جارٍ التحميل)/).length,
    failed: failed.map(({ state }) => state.error),
    complaints: complaints.flatMap(({ mock }) => mock.calls),
  }).toEqual({ where, faults: [], loading: 0, failed: [], complaints: [] });
}

beforeEach(() => complaints.forEach((spy) => spy.mockClear()));

test('the check finds what only a browser accepts', () => {
  render(
    <Pressable role="paragraph">
      <View style={{ wordBreak: 'break-all' }}>{0}</View>
      <Pressable aria-label="Inner" />
      <div />
    </Pressable>,
  );
  expect(nativeFaults()).toEqual([
    'role=paragraph',
    '"0" is outside a Text',
    'View has the unknown style wordBreak',
    'Inner is inside a control',
    "<div> is a browser's element",
  ]);
});

// The turns differ, so that records are drawn in more than one status and from both sides.
describe.each([
  ['en', 0, 'Menu'],
  ['ar', 1, 'القائمة'],
])('in %s', (language, turn, menu) => {
  beforeEach(() => void (network.turn = turn));

  test('every route opens, with nothing that only a browser accepts', async () => {
    await startApp({ language });
    expectSound('Unlock');
    await unlockApp();
    expectSound('Home');
    for (const [name, path] of Object.entries(linkConfig.screens)) {
      if (name === 'Home') continue;
      await receiveLink(`sekka://${path.replace(/:\w+/, ID)}?${QUERIES[name] ?? ''}`);
      expect(routeNames()).toEqual(['Home', name]);
      expectSound(name);
      await pressBack();
    }
    fireEvent.press(screen.getByLabelText(menu));
    await settle();
    expectSound('the drawer');
  }, 600_000);

  test('so do the sign-in screens', async () => {
    await startApp({ language, signedIn: false });
    expect(routeNames()).toEqual(['Welcome', 'Phone']);
    expectSound('Phone');
    await pressBack();
    expect(routeNames()).toEqual(['Welcome']);
    expect(await pressBack()).toBe(false);
  });
});
