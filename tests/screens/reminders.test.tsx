import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import SearchableMap from 'minisearch/SearchableMap';

import household from '~tests/cases/household.json';
import { openTestAppFrom } from '~tests/support/backups';
import { renderApp } from '~tests/support/render-app';

test('a search from Home finds close matches, filters them and is remembered', async () => {
  const app = await openTestAppFrom(household, { now: '2027-01-06T08:00' });
  await app.runtime.settings.update({ remindersView: 'agenda' });
  const indexing = jest.spyOn(SearchableMap.prototype, 'fetch');
  const track = jest.spyOn(app.runtime.analytics, 'track');
  await renderApp(app);

  fireEvent.press(await screen.findByRole('button', { name: 'Search' }));
  expect(await screen.findByRole('radio', { name: 'All 20' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  expect(indexing).not.toHaveBeenCalled();

  const field = screen.getByPlaceholderText('Title, note or number');
  fireEvent.changeText(field, 'insur');
  fireEvent.changeText(field, 'insurence');
  expect(await screen.findByText('Close matches for “insurence”')).toBeOnTheScreen();
  expect(screen.getByText(/Covered by the AMC insurance until 2028/)).toBeOnTheScreen();
  expect(indexing).toHaveBeenCalled();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(track.mock.calls.filter(([name]) => name === 'search_used')).toHaveLength(1);

  fireEvent.press(screen.getByRole('radio', { name: 'Documents 1' }));
  await waitFor(() => expect(screen.queryByText('Car insurance')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Done: Health insurance' })).toBeOnTheScreen();

  fireEvent(field, 'blur');
  await waitFor(() =>
    expect(app.runtime.settings.getState().recentSearches).toEqual(['insurence']),
  );
});
