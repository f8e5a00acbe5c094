import fc from 'fast-check';
import { createTestRepository } from '../../../test/createTestRepository';
import { generateProse } from '../../../test/generateProse';

let repository;

beforeEach(async () => {
  repository = await createTestRepository();
});

async function createScripts(...bodies) {
  for (const body of bodies) {
    await repository.createScript(body);
  }
}

async function searchResults(query) {
  return repository.getSearchResults(
    query,
    await repository.searchScripts(query),
  );
}

async function searchTitles(query) {
  return (await searchResults(query)).map(result => result.autoTitle);
}

/** Resolves to the passage of the best result, with each highlight in brackets. */
async function searchPassage(query) {
  const [{ excerpt }] = await searchResults(query);
  return excerpt.passage.highlights.reduceRight(
    (text, { startIndex, endIndex }) =>
      `${text.slice(0, startIndex)}[${text.slice(startIndex, endIndex)}]${text.slice(endIndex)}`,
    excerpt.passage.text,
  );
}

describe('ranking', () => {
  test.each(['apple pear', 'apple,pear', 'apple\u3000pear', 'apple，pear'])(
    '%j matches either term',
    async query => {
      await createScripts('Apple', 'Pear', 'Plum');

      expect(await searchTitles(query)).toEqual(['Pear', 'Apple']);
    },
  );

  test('more matching terms rank higher', async () => {
    await createScripts('Both\napple pear', 'One\napple plum');

    expect(await searchTitles('apple pear')).toEqual(['Both', 'One']);
  });

  test('a title match in a long script outranks many body matches in a short one', async () => {
    const { id } = await repository.createScript(generateProse(5_000, 1), {
      customTitle: 'Budget',
    });
    await createScripts(`Notes\n${'budget '.repeat(50)}`);

    const [bestMatch] = await repository.searchScripts('budget');

    expect(bestMatch.id).toBe(id);
  });

  test('equally relevant scripts are ordered by updatedAt', async () => {
    const { id } = await repository.createScript('Draft\nbudget');
    await createScripts('Second\nbudget', 'Third\nbudget');
    await repository.updateScript(id, { body: 'First\nbudget' });

    expect(await searchTitles('budget')).toEqual(['First', 'Third', 'Second']);
  });
});

describe('the index', () => {
  test('follows an edit', async () => {
    const { id } = await repository.createScript('Fruit\napple');

    await repository.updateScript(id, { body: 'Fruit\npear' });

    expect(await searchTitles('apple')).toEqual([]);
    expect(await searchTitles('pear')).toEqual(['Fruit']);
  });

  test('follows a rename', async () => {
    const { id } = await repository.createScript('Fruit', {
      customTitle: 'Apple',
    });

    await repository.updateScript(id, { customTitle: 'Pear' });

    expect(await searchTitles('apple')).toEqual([]);
    expect(await searchTitles('pear')).toEqual(['Fruit']);
  });
});

describe('FTS5 syntax is text', () => {
  test.each([
    ['"', []],
    ['*', []],
    ['-', []],
    ['(', []],
    ['AND', ['Salt and pepper']],
    ['NOT salt', ['Salt and pepper']],
    ['-salt', ['Salt and pepper']],
    ['"salt', ['Salt and pepper']],
    ['^pepper*', ['Salt and pepper']],
    ['title:x', ['Working title: X']],
    ['🎉', ['Xylophone 🎉']],
  ])('%s', async (query, expected) => {
    await createScripts('Salt and pepper', 'Working title: X', 'Xylophone 🎉');

    expect(await searchTitles(query)).toEqual(expected);
  });
});

test('a blank query matches every script', async () => {
  await createScripts('First', 'Second');

  expect(await searchTitles(' ')).toEqual(['Second', 'First']);
});

describe('the passage', () => {
  test('starts at the line of an early match', async () => {
    await createScripts(
      'Board\r\nHello.\r\nOur quarterly\r\n\r\nrevenue grew.',
    );

    expect(await searchPassage('quart')).toBe('Our [quarterly] revenue grew.');
  });

  test('starts at a word shortly before a late match', async () => {
    await createScripts(`Board\n${'filler '.repeat(5_000)}Zürich office`);

    expect(await searchPassage('zurich')).toBe(
      '…filler filler filler filler [Zürich] office',
    );
  });

  test('has less leading context in Chinese, whose characters are wider', async () => {
    await createScripts(`标题\n${'你好'.repeat(2_000)}产品`);

    expect(await searchPassage('产品')).toBe(`…${'你好'.repeat(6)}[产品]`);
  });

  test.each(['\n', '\r\n', '\r', '\u2028'])(
    'skips the title line when lines end with %j',
    async lineBreak => {
      await createScripts(
        ['', 'Budget', 'Hello.', 'The budget grew.'].join(lineBreak),
      );

      expect(await searchPassage('budget')).toBe('The [budget] grew.');
    },
  );

  test('prefers the longest term', async () => {
    await createScripts('Board\nIn the morning\nwe saw the revenue');

    expect(await searchPassage('the revenue')).toBe('we saw [the] [revenue]');
  });

  test('is the preview when only the title matches', async () => {
    await createScripts('Quarterly update\nGood morning.');

    expect(await searchPassage('quart')).toBe('Good morning.');
  });
});

describe('for arbitrary text', () => {
  const specialUnits = fc.constantFrom(
    ...' \n\0"\'’´*-+^(){}:,¦abßİΣﬁ½ﷺ产ｶﾞ제ㅍำ้الوבהצ״',
    ...['\u200C', '\u200D', '\u0301', '\u064E', '\uD83D', '\uDE00', '🏽'],
    ...[' AND ', ' OR ', ' NOT ', 'NEAR(', 'title:'],
  );
  const anyUnits = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
  const graphemes = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 });
  const texts = fc.string({
    unit: fc.oneof({ arbitrary: specialUnits, weight: 4 }, anyUnits, graphemes),
    maxLength: 40,
    size: 'max',
  });

  test('no query raises an error', async () => {
    const { id } = await repository.createScript('');

    await fc.assert(
      fc.asyncProperty(texts, texts, async (body, query) => {
        await repository.updateScript(id, { body });

        await expect(searchResults(query)).resolves.toBeInstanceOf(Array);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('a phrase copied from a script finds and highlights it', async () => {
    const { id } = await repository.createScript('', { customTitle: '#' });

    await fc.assert(
      fc.asyncProperty(texts, async text => {
        const phrase = `x${text.replace(/[\s,]/g, '')}`;
        await repository.updateScript(id, { body: `Before ${phrase} after` });

        expect(await searchPassage(phrase)).toMatch('[x');
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
