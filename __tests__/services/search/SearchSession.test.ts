import {
  SEARCH_PAGE_SIZE,
  SearchSession,
} from '../../../src/services/search/SearchSession';
import { createTestRepository } from '../../../test/createTestRepository';

const TAKE_COUNT = SEARCH_PAGE_SIZE + 3;

let repository;
let session;

beforeEach(async () => {
  repository = await createTestRepository();
  session = new SearchSession(repository);
  await repository.createScript('Intro');
  for (let takeNumber = 1; takeNumber <= TAKE_COUNT; takeNumber++) {
    await repository.createScript(`Take ${takeNumber}`);
  }
});

/** Starts a search that stays pending until the returned function is called. */
function startSlowSearch(query) {
  let resolveMatches;
  jest.spyOn(repository, 'searchScripts').mockReturnValueOnce(
    new Promise(resolve => {
      resolveMatches = resolve;
    }),
  );
  const search = session.runSearch(query);
  return () => {
    resolveMatches(repository.searchScripts(query));
    return search;
  };
}

test('a search counts every match', async () => {
  await session.runSearch('take');

  expect(session.getState().results.matchCount).toBe(TAKE_COUNT);
});

test('a search loads one page', async () => {
  await session.runSearch('take');

  expect(session.getState().results.items).toHaveLength(SEARCH_PAGE_SIZE);
});

test('the next page continues in rank order', async () => {
  await session.runSearch('take');

  await session.loadNextPage();

  expect(session.getState().results.items).toMatchObject(
    await repository.searchScripts('take'),
  );
});

test('repeating a search keeps its loaded pages', async () => {
  await session.runSearch('take');
  await session.loadNextPage();

  await session.runSearch('take');

  expect(session.getState().results.items).toHaveLength(TAKE_COUNT);
});

test('a slow earlier query does not replace the results of a later one', async () => {
  const finishSlowSearch = startSlowSearch('take');
  await session.runSearch('intro');

  await finishSlowSearch();

  expect(session.getState().results.query).toBe('intro');
});

test('a slow query does not return after the search is cleared', async () => {
  const finishSlowSearch = startSlowSearch('take');
  await session.runSearch('');

  await finishSlowSearch();

  expect(session.getState().results).toBeNull();
});

test('a page of the previous query does not cancel a pending search', async () => {
  await session.runSearch('take');
  const finishSlowSearch = startSlowSearch('intro');

  await session.loadNextPage();
  await finishSlowSearch();

  expect(session.getState().results.query).toBe('intro');
});
