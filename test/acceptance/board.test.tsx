import {
  advanceTime,
  expectLabel,
  expectNoText,
  expectText,
  launchApp,
  press,
  readStored,
  typeText,
} from '@test/appDriver';
import { buildAppData, buildItem, buildPlan } from '@test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/lib/constants/accessibility';

const buildShop = () =>
  buildAppData({
    plans: [
      buildPlan({ destinationNote: 'Leeds\nUnit 4' }),
      buildPlan({ id: 'blocked', title: 'Crème pots', lane: 'handedOff' }),
    ],
  });

it('reads a card as one sentence with all its facts', async () => {
  await launchApp(buildShop());

  expectLabel('Mug set, Leeds, 66.7 %, Small, 3.2 kg, Move to Ready, 0 blockers, fit: Good');
});

it('warns on a card whose items provably do not fit together', async () => {
  await launchApp(buildAppData({ items: [buildItem({ count: 7 })] }));

  expectText("Won't fit together");
});

it('does not warn on a handed-off card', async () => {
  const plans = [buildPlan({ lane: 'handedOff' })];
  await launchApp(buildAppData({ plans, items: [buildItem({ count: 7 })] }));

  expectNoText("Won't fit together");
});

it('says what an empty lane is for', async () => {
  await launchApp(buildShop());

  expectText('Nothing in Ready');
});

it('lists the blocked plans of every lane under the Blocked chip', async () => {
  await launchApp(buildShop());

  await press('Blocked 1', 'switch');

  expectText('Crème pots');
  expectNoText('Mug set');
});

it('makes the lane counts follow a search', async () => {
  await launchApp(buildShop());

  typeText('Search by title', 'CREME');
  await advanceTime(100);

  expect(screen.getByRole(TAB_ROLE, { name: 'Planning, 0 plans' })).toBeOnTheScreen();
  expect(screen.getByRole(TAB_ROLE, { name: 'Handed off, 1 plan' })).toBeOnTheScreen();
});

it('says when no title matches', async () => {
  await launchApp(buildShop());

  fireEvent.changeText(screen.getByLabelText('Search by title'), 'teapot');

  expectText('No plan has “teapot” in its title.');
});

it('says when nothing is blocked', async () => {
  await launchApp(buildAppData());

  await press('Blocked 0', 'switch');

  expectText('Nothing is blocked');
});

it('moves a plan from the lane menu of its card', async () => {
  const services = await launchApp(buildAppData());

  await press('Menu for Mug set');
  await press('Packed', 'radio');

  expect(readStored(services, 'plans')[0].lane).toBe('packed');
});

it('says why Handed off is refused', async () => {
  await launchApp(buildAppData());

  await press('Menu for Mug set');

  expect(screen.getByRole('radio', { name: 'Handed off, Mark it Packed first' })).toBeDisabled();
});

it('stores a new plan at once', async () => {
  const services = await launchApp();

  await press('New plan');

  expect(readStored(services, 'plans')).toMatchObject([{ title: 'Untitled plan' }]);
});

it.each(['Repeat for a new order', 'Duplicate'])('selects the title after %s', async (entry) => {
  await launchApp(buildAppData());

  await press('Menu for Mug set');
  await press(entry);

  expect(screen.getByLabelText('Title').props).toMatchObject({
    autoFocus: true,
    selection: { start: 0, end: 'Mug set'.length },
  });
});
