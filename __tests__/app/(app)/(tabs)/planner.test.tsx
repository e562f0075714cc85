import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { insertNotice } from '../../../../src/services/database/noticeRepository';
import { saveSetting } from '../../../../src/services/database/settingsRepository';
import { planRecordType } from '../../../../src/services/plans/planRecordType';
import { applyServerCopy } from '../../../../src/services/sync/localRecords';
import { createId } from '../../../../src/utils/ids';
import { buildPaidUser } from '../../../support/accountFactories';
import { buildHouseholdSummary, buildRecipe } from '../../../support/factories';
import { pressButton, pressElement } from '../../../support/interactions';
import { buildFullDay, buildPlanEntry, NEXT_MONDAY, TUESDAY } from '../../../support/planFactories';
import { flushAsyncWork, renderApp } from '../../../support/renderApp';
import { seedRecords } from '../../../support/testDatabase';

const soup = buildRecipe({ title: 'Soup' });
const pie = buildRecipe({ title: 'Pie' });
const mondaySoup = buildPlanEntry({ recipeId: soup.id });
const tuesdayPie = buildPlanEntry({ recipeId: pie.id, date: TUESDAY });
const household = buildHouseholdSummary();

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-09T12:00:00') }));

function renderPlanner(
  options: Parameters<typeof renderApp>[0] = {},
  entries = [mondaySoup, tuesdayPie]
) {
  return renderApp({
    url: '/planner',
    user: buildPaidUser(),
    recipes: [soup, pie],
    prepare: ({ database }) => seedRecords(database, planRecordType, entries),
    ...options,
  });
}

/** Returns the titles in the row of the day whose name starts with `dayName`. */
function listDishes(dayName: string) {
  const row = screen.getByLabelText(new RegExp(`^${dayName}.* February$`));
  return within(row)
    .queryAllByText(/^(Soup|Pie)$/)
    .map((element) => element.children.join(''));
}

describe('the week', () => {
  it('has seven columns from Monday, with today marked', async () => {
    await renderPlanner();

    const columns = screen.getAllByRole('button', { name: /February, \d dish/ });

    expect(columns).toHaveLength(7);
    expect(columns[0]).toHaveAccessibleName('Monday 8 February, 1 dish');
    expect(columns[1]).toHaveAccessibleName('Today, Tuesday 9 February, 1 dish');
    expect(columns[6]).toHaveAccessibleName('Sunday 14 February, 0 dishes');
  });

  it('says what to do when it is empty', async () => {
    await renderPlanner({}, []);

    expect(screen.getByText('Drag dishes onto days.')).toBeOnTheScreen();
  });

  it.each([
    ['paid', buildPaidUser()],
    ['free', {}],
  ])('offers a %s user only Retry when the first sync fails', async (_tier, user) => {
    await renderPlanner({
      user,
      prepare: ({ database }) => saveSetting(database, 'hasSynced', false),
    });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(/Add dishes|Plan your week/)).toBeNull();
  });

  it('loads on Retry after a database error', async () => {
    const { session } = await renderPlanner();
    const querySpy = jest
      .spyOn(session.database, 'queryRows')
      .mockRejectedValue(new Error('I/O error'));
    await pressButton('Next week');
    querySpy.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('Drag dishes onto days.')).toBeOnTheScreen();
  });

  it('is announced to a screen reader when it changes', async () => {
    await renderPlanner();

    await pressButton('Next week');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Week of Monday 15 February'
    );
  });

  it('returns to the current one when its title is pressed', async () => {
    await renderPlanner();
    await pressButton('Previous week');

    await pressButton(/1 – 7 Feb/);

    expect(listDishes('Monday 8')).toEqual(['Soup']);
  });

  it('opens the recipe of a dish', async () => {
    await renderPlanner();

    await pressButton('Soup');

    expect(screen.getByRole('button', { name: 'Start cooking' })).toBeOnTheScreen();
  });

  it('explains why a single dish cannot be shuffled', async () => {
    await renderPlanner({}, [mondaySoup]);

    await pressButton('Shuffle');

    expect(screen.getByText(/plan different dishes on at least two days/)).toBeOnTheScreen();
  });

  it('is cleared, and comes back with Undo', async () => {
    await renderPlanner();
    await pressButton('Week actions');

    await pressButton('Clear week');
    expect(listDishes('Monday')).toEqual([]);

    await pressButton('Undo');
    expect(listDishes('Monday')).toEqual(['Soup']);
  });

  it('shows why a change was rolled back', async () => {
    const { session } = await renderPlanner();
    const notice = { kind: 'rolledBack', description: 'Not added.', reason: 'day_full' } as const;

    await act(() => session.sync.commitChanges((transaction) => insertNotice(transaction, notice)));
    await flushAsyncWork();

    expect(screen.getByText('Not added. That day already has 6 dishes.')).toBeOnTheScreen();
  });
});

describe('without gestures', () => {
  it('adds a dish to the first empty day from today', async () => {
    await renderPlanner({}, [tuesdayPie]);
    await pressButton('Add dishes');

    await pressButton('Add Soup to Wednesday');
    await pressButton('Done');

    expect(listDishes('Wednesday')).toEqual(['Soup']);
  });

  it('advances to the next empty day after each dish if no day was chosen', async () => {
    await renderPlanner();
    await pressButton('Add dishes');

    await pressButton('Add Soup to Wednesday');

    expect(screen.getByRole('heading', { name: 'Add to Thursday' })).toBeOnTheScreen();
  });

  it('reports one addition to the shopping list on a double tap', async () => {
    await renderPlanner();

    await pressButton('Add week to shopping list');
    await pressButton('Add week to shopping list');

    expect(screen.getByText('Added to your shopping list')).toBeOnTheScreen();
  });

  it('rejects a seventh dish with the reason', async () => {
    await renderPlanner({}, buildFullDay({ recipeId: soup.id }));
    await pressButton('Add dishes');
    await pressButton(/^Monday/);

    await pressButton('Add Pie to Monday');

    expect(screen.getByText('That day already has 6 dishes.')).toBeOnTheScreen();
  });

  it('adds a dish once on a double tap', async () => {
    await renderPlanner();
    await pressButton('Add a dish to Friday');
    const pickerRow = screen.getByRole('button', { name: 'Add Soup to Friday' });

    fireEvent.press(pickerRow);
    fireEvent.press(pickerRow);
    await flushAsyncWork();
    await pressButton('Done');

    expect(listDishes('Friday')).toEqual(['Soup']);
  });

  it('shows in the picker the days for which a recipe is planned', async () => {
    await renderPlanner();
    await pressButton('Add a dish to Friday');

    await pressButton('Add Soup to Friday');

    expect(screen.getByText('Planned Mon, Fri')).toBeOnTheScreen();
  });

  it('searches the picker', async () => {
    await renderPlanner();
    await pressButton('Add a dish to Friday');

    fireEvent.changeText(screen.getByRole('searchbox'), ' SOU');
    await flushAsyncWork();

    expect(screen.getByRole('button', { name: /to Friday/ })).toHaveAccessibleName(/Soup/);
  });

  it('offers to add a recipe when the picker has none', async () => {
    await renderPlanner({ recipes: [] }, []);

    await pressButton('Add dishes');

    expect(screen.getByRole('button', { name: 'Add your first recipe' })).toBeOnTheScreen();
  });

  it('moves a dish to another week', async () => {
    await renderPlanner();
    await pressButton('Move or remove Soup');
    await pressButton('Move to another day');
    await pressButton('Next week');

    await pressButton('Thursday 18');
    expect(listDishes('Monday')).toEqual([]);

    await pressButton('Next week');
    expect(listDishes('Thursday 18')).toEqual(['Soup']);
  });

  it('does not reopen the options of an entry that leaves the week and returns', async () => {
    const { session } = await renderPlanner();
    await pressButton('Move or remove Soup');

    for (const entry of [{ ...mondaySoup, date: NEXT_MONDAY }, mondaySoup]) {
      await act(() =>
        session.sync.commitChanges((transaction) =>
          applyServerCopy(transaction, planRecordType, entry.id, entry)
        )
      );
      await flushAsyncWork();
    }

    expect(screen.queryByText('Remove from plan')).toBeNull();
  });

  it('removes a dish', async () => {
    await renderPlanner();
    await pressButton('Move or remove Soup');

    await pressButton('Remove from plan');

    expect(listDishes('Monday')).toEqual([]);
  });
});

describe('Add to plan', () => {
  it('adds the recipe to the chosen day', async () => {
    await renderPlanner();
    await pressButton('Soup');
    await pressButton('Add to plan');

    await pressButton(/^Today/);
    await pressButton('Back');

    expect(listDishes('Tuesday')).toEqual(['Pie', 'Soup']);
  });

  it('copies nothing when a member chooses the personal plan', async () => {
    const { services } = await renderPlanner({ url: `/recipe/${soup.id}`, household });
    await pressButton('Add to plan');
    await pressElement('radio', 'My plan');

    await pressButton('Friday 12');

    expect(screen.getByText('Added to Friday')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it('opens the paywall for a free user', async () => {
    await renderPlanner({ url: `/recipe/${soup.id}`, user: {} }, []);

    await pressButton('Add to plan');

    expect(screen.getByRole('heading', { name: 'Tellspoon Pro' })).toBeOnTheScreen();
  });
});

describe('in a household', () => {
  async function sharePersonalWeek() {
    await pressButton(/Plan to show/);
    await pressButton(/My plan/);
    await pressButton('Week actions');
    await pressButton(/Share to household/);
  }

  it('rejects a private recipe for a full day without asking to copy it', async () => {
    const fullMonday = buildFullDay({ recipeId: pie.id, householdId: household.id });
    const { services } = await renderPlanner({ household }, fullMonday);
    await pressButton('Add dishes');
    await pressButton(/^Monday/);

    await pressButton('Add Soup to Monday');

    expect(screen.getByText('That day already has 6 dishes.')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it('names a shared dish that did not fit', async () => {
    const fullMonday = buildFullDay({ recipeId: pie.id, householdId: household.id });
    await renderPlanner({ household }, [mondaySoup, ...fullMonday]);

    await sharePersonalWeek();

    expect(
      screen.getByText('Shared, except “Soup” on Monday. A day has room for 6 dishes.')
    ).toBeOnTheScreen();
  });

  it('opens the household’s plan, which a free member can edit', async () => {
    await renderPlanner({ user: {}, household: buildHouseholdSummary({ ownerId: createId() }) });

    expect(screen.getByRole('button', { name: 'Plan to show: Household' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a dish to Monday' })).toBeOnTheScreen();
  });

  it('shares nothing if copying the private recipes is declined', async () => {
    const { services, database } = await renderPlanner({ household });
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await sharePersonalWeek();

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('“Soup”, “Pie”') })
    );
    expect(await database.queryRows('SELECT 1 FROM outbox')).toEqual([]);
  });
});

describe('on the free tier', () => {
  it('introduces the planner and leads to the paywall', async () => {
    await renderPlanner({ user: {} }, []);
    expect(screen.getByRole('heading', { name: 'Plan your week' })).toBeOnTheScreen();

    await pressButton('See Tellspoon Pro');

    expect(screen.getByRole('heading', { name: 'Tellspoon Pro' })).toBeOnTheScreen();
  });

  it('leads to the shopping list', async () => {
    await renderPlanner({ user: {} }, []);

    await pressButton('Shopping list');

    expect(screen.getByRole('heading', { name: 'Shopping list' })).toBeOnTheScreen();
  });

  it.each([
    ['user', undefined],
    ['household owner', household],
  ])('is read-only for a lapsed %s, with the reason', async (_role, ownHousehold) => {
    const entry = { ...mondaySoup, householdId: ownHousehold?.id ?? null };

    await renderPlanner({ user: buildPaidUser('trial', -1), household: ownHousehold }, [entry]);

    expect(screen.getByText(/has ended, so the planner is read-only/)).toBeOnTheScreen();
    expect(listDishes('Monday')).toEqual(['Soup']);
    expect(
      screen.queryByRole('button', { name: /Shuffle|Add.* dish|Move|Week actions/ })
    ).toBeNull();
    expect(screen.getByRole('button', { name: 'Add week to shopping list' })).toBeEnabled();
  });
});
