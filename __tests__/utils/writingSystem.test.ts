import {
  countWritingSystems,
  getDominantWritingSystem,
  getTextDirection,
  hasWordSpacing,
} from '../../src/utils/writingSystem';

describe('countWritingSystems', () => {
  test('counts letters and ignores digits, punctuation and emoji', () => {
    expect(Object.fromEntries(countWritingSystems('今日はOK、٣ 3 🎉'))).toEqual(
      { han: 2, kana: 1, latin: 2 },
    );
  });

  test.each([
    ['decomposed Hangul', '안녕'.normalize('NFD'), '안녕'],
    ['ligatures', 'ﬁnal', 'final'],
    ['full-width forms', 'ＯＫ', 'OK'],
  ])('counts %s like clean text', (_, text, cleanText) => {
    expect(countWritingSystems(text)).toEqual(countWritingSystems(cleanText));
  });
});

describe('getDominantWritingSystem', () => {
  test.each([
    ['Good evening', 'latin'],
    ['Добрый вечер', 'cyrillic'],
    ['Καλημέρα', 'greek'],
    ['नमस्ते दुनिया', 'devanagari'],
    ['வணக்கம்', 'tamil'],
    ['สวัสดี', 'thai'],
    ['안녕하세요', 'hangul'],
    ['iPhone发布了', 'han'],
    ['123 🎉', null],
  ])('classifies %s as %s', (text, expected) => {
    expect(getDominantWritingSystem(text)).toBe(expected);
  });

  test('looks past a long introduction in another language', () => {
    const text = 'Introduction. '.repeat(500) + 'Добрый вечер. '.repeat(5000);
    expect(getDominantWritingSystem(text)).toBe('cyrillic');
  });
});

describe('getTextDirection', () => {
  test.each([
    ['Glidecue مرحبا بكم', 'rtl'],
    ['Samsung Galaxy هو أحدث هاتف', 'rtl'],
    ['שלום לכולם', 'rtl'],
    ['مرحبا means hello in Arabic', 'ltr'],
    ['', 'ltr'],
  ])('reads %j as %s', (text, expected) => {
    expect(getTextDirection(text)).toBe(expected);
  });
});

describe('hasWordSpacing', () => {
  test.each([
    ['今天我们发布新产品', false],
    ['こんにちは', false],
    ['สวัสดี', false],
    ['안녕하세요 여러분', true],
    ['', true],
  ])('for %j is %s', (text, expected) => {
    expect(hasWordSpacing(text)).toBe(expected);
  });
});
