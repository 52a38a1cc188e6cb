import {
  advanceTime,
  expectLabel,
  expectNoText,
  expectText,
  launchApp,
  launchOnPlan,
  PHONE,
  press,
  readStored,
  setWindowSize,
  TABLET,
  typeText,
} from '@test/appDriver';
import { buildAppData, buildPlan } from '@test/builders';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import * as cardFacts from '@/screens/board/card/getCardFacts';

const describeOnAndroid = (name, defineTests) => {
  if (Platform.OS === 'android') describe(name, defineTests);
};

describeOnAndroid('Android back', () => {
  const pressBack = async () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime(1000);
  };

  it.each([
    ['the checklist', 'Checklist'],
    ['the item sheet', 'Add item'],
    ['the box picker', /^Small/],
    ['the packing guide', /Guide/],
    ['a menu', 'Plan menu'],
  ])('closes %s and stays on the plan', async (_overlayName, buttonName) => {
    await launchOnPlan(buildAppData());
    await press(buttonName);

    await pressBack();

    expectLabel('Close plan');
  });

  it('closes only the top overlay', async () => {
    await launchOnPlan(buildAppData());
    await press(/^Small/);
    await press('Custom box size');

    await pressBack();

    expectText('Choose a box');
  });

  it('cancels a dialog', async () => {
    await launchOnPlan(buildAppData());
    await press('Plan menu');
    await press('Delete plan');

    await pressBack();

    expectLabel('Title');
  });

  it('asks before it discards typed text', async () => {
    await launchOnPlan(buildAppData());
    await press('Add item');
    typeText('Name', 'Bowl');

    await pressBack();

    expectText('Discard changes?');
  });

  it('closes the plan when no overlay is open', async () => {
    await launchOnPlan(buildAppData());

    await pressBack();

    expectLabel('Search by title');
  });
});

it.each(['background', 'inactive'])('flushes the pending save on AppState %s', async (state) => {
  AppState.addEventListener.mockClear();
  const services = await launchOnPlan(buildAppData());
  typeText('Title', 'Tea set');

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

  expect(readStored(services, 'plans')[0].title).toBe('Tea set');
});

it('hides the page from screen readers while a sheet is open', async () => {
  await launchOnPlan(buildAppData());

  await press('Checklist');

  expectNoText('Postage');
});

it('offsets a sheet by the height of the keyboard', async () => {
  KeyboardEvents.addListener.mockClear();
  await launchOnPlan(buildAppData());
  await press('Add item');

  act(() => {
    for (const [eventName, listener] of KeyboardEvents.addListener.mock.calls) {
      if (eventName === 'keyboardWillShow') listener({ height: 300 });
    }
  });

  expect(screen.UNSAFE_getAllByProps({ bottomInset: 300 })).not.toHaveLength(0);
});

it('announces a toast', async () => {
  await launchOnPlan(buildAppData({ plans: [buildPlan({ lane: 'packed' })] }));

  await press(/^Next action/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Packet copied');
});

describe('a large window', () => {
  it('updates the card while its plan is edited', async () => {
    setWindowSize(TABLET);
    await launchOnPlan(buildAppData());

    typeText('Title', 'Tea set');

    expectLabel('Menu for Tea set');
  });

  it('renders only the card of the edited plan again', async () => {
    setWindowSize(TABLET);
    const plans = [buildPlan(), buildPlan({ id: 'other', title: 'Other' })];
    await launchOnPlan(buildAppData({ plans }));
    const renderSpy = jest.spyOn(cardFacts, 'getCardFacts');

    typeText('Order reference', '1');

    expect(renderSpy.mock.calls.map(([view]) => view.plan.id)).toEqual(['plan']);
  });

  it('flushes the pending save when another plan opens', async () => {
    setWindowSize(TABLET);
    const plans = [buildPlan(), buildPlan({ id: 'other', title: 'Other' })];
    const services = await launchOnPlan(buildAppData({ plans }));
    typeText('Order reference', '1042');

    await press(/^Other,/);

    expect(readStored(services, 'plans')[0].orderRef).toBe('1042');
  });
});

describe('rotation', () => {
  it('keeps invalid text in the editor', async () => {
    await launchOnPlan(buildAppData());
    typeText('Estimate', '9.5x');

    setWindowSize(TABLET);
    await advanceTime(1000);

    expect(screen.getByLabelText('Estimate')).toHaveDisplayValue('9.5x');
  });

  it('keeps the draft in an open sheet', async () => {
    setWindowSize(TABLET);
    await launchOnPlan(buildAppData());
    await press('Add item');
    typeText('Name', 'Bowl');

    setWindowSize(PHONE);
    await advanceTime(1000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bowl');
  });

  it('keeps the search', async () => {
    await launchApp(buildAppData());
    typeText('Search by title', 'mug');

    setWindowSize(TABLET);
    await advanceTime(1000);

    expect(screen.getByLabelText('Search by title')).toHaveDisplayValue('mug');
  });
});
