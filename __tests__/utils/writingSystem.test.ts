import {
  countWritingSystems,
  getDominantWritingSystem,
  getTextDirection,
  hasWordSpacing,
} from '../../src/utils/writingSystem';

describe('countWritingSystems', () => {
  it('counts letters and ignores digits, punctuation and emoji', () => {
    expect(Object.fromEntries(countWritingSystems('今日はOK、٣ 3 🎉'))).toEqual(
      { han: 2, kana: 1, latin: 2 },
    );
  });

  it.each([
    ['decomposed Hangul', '안녕'.normalize('NFD'), '안녕'],
    ['ligatures', 'ﬁnal', 'final'],
    ['full-width forms', 'ＯＫ', 'OK'],
  ])('counts %s like clean text', (_, text, cleanText) => {
    expect(countWritingSystems(text)).toEqual(countWritingSystems(cleanText));
  });
});

describe('getDominantWritingSystem', () => {
  it.each([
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

  it('looks past a long introduction in another language', () => {
    const text = 'Introduction. '.repeat(500) + 'Добрый вечер. '.repeat(5000);
    expect(getDominantWritingSystem(text)).toBe('cyrillic');
  });
});

describe('getTextDirection', () => {
  it.each([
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
  it.each([
    ['今天我们发布新产品', false],
    ['こんにちは', false],
    ['สวัสดี', false],
    ['안녕하세요 여러분', true],
    ['', true],
  ])('for %j is %s', (text, expected) => {
    expect(hasWordSpacing(text)).toBe(expected);
  });
});
