import fc from 'fast-check';
import { detectLanguage } from '../../src/speech/languageDetection';
import { getLanguageName } from '../../src/speech/localeNames';
import { LANGUAGES_BY_WRITING_SYSTEM } from '../../src/speech/writingSystemLanguages';

const SAMPLES = [
  ['am', 'እንደምን አመሻችሁ'],
  ['ar', 'مساء الخير وأهلاً بكم في نشرة الأخبار'],
  ['as', 'আপোনাৰ নাম কি'],
  ['be', 'Добры вечар усім, мы пачынаем выпуск навін у студыі ў Мінску'],
  ['bg', 'Добър вечер и добре дошли в България'],
  ['bn', 'আপনার নাম কী'],
  ['ckb', 'سڵاو هاوڕێیان، ئەمڕۆ باسی کوردستان دەکەین'],
  ['el', 'Καλησπέρα σας'],
  ['fa', 'سلام، به برنامه امشب خوش آمدید'],
  ['gu', 'તમારું સ્વાગત છે'],
  ['he', 'ערב טוב לכולם'],
  ['hi', 'आप सभी का स्वागत है'],
  ['hy', 'Բարի երեկո'],
  ['ja', '本日、新製品発表会を東京で開催'],
  ['ja', 'みなさん、こんにちは'],
  ['ka', 'საღამო მშვიდობისა'],
  ['kk', 'Қайырлы кеш, құрметті көрермендер'],
  ['km', 'សួស្តីអ្នកទាំងអស់គ្នា'],
  ['kn', 'ಎಲ್ಲರಿಗೂ ಸ್ವಾಗತ'],
  ['ko', '여러분 안녕하세요'],
  ['lo', 'ສະບາຍດີ'],
  ['mk', 'Вечерва ќе зборуваме за Скопје'],
  ['ml', 'എല്ലാവർക്കും സ്വാഗതം'],
  ['mr', 'आज सकाळी शाळा सुरू झाली'],
  ['my', 'မင်္ဂလာပါ'],
  ['or', 'ସମସ୍ତଙ୍କୁ ସ୍ୱାଗତ'],
  ['pa', 'ਜੀ ਆਇਆਂ ਨੂੰ'],
  ['ru', 'Добрый вечер, это выпуск новостей. Объявляем начало'],
  ['si', 'ආයුබෝවන්'],
  ['sr', 'Добро вече, ово је наша емисија'],
  ['ta', 'அனைவருக்கும் வணக்கம்'],
  ['te', 'అందరికీ స్వాగతం'],
  ['th', 'สวัสดีครับทุกคน'],
  ['ug', 'بۈگۈن بىز يېڭى مەھسۇلات ھەققىدە سۆزلەيمىز'],
  ['uk', 'Добрий вечір, це новини України'],
  ['ur', 'آپ سب کیسے ہیں، پروگرام میں خوش آمدید'],
  ['zh', '大家好，欢迎收看今天的节目'],
];

test.each(SAMPLES)('detects %s on an English phone', (expected, text) => {
  expect(detectLanguage(text, 'en-US')).toBe(expected);
});

test('ignores case, decomposition and invisible characters', () => {
  const invisibleCharacter = fc.constantFrom(
    '\uFEFF',
    '\u200B',
    '\u200F',
    '\u00AD',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...SAMPLES),
      invisibleCharacter,
      ([expected, text], character) => {
        const pastedText = text
          .toUpperCase()
          .normalize('NFD')
          .replace(/^| /g, `\u00A0${character}`);
        expect(detectLanguage(pastedText, 'en-US')).toBe(expected);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test.each([
  ['fr-FR', 'fr'],
  ['pt_BR', 'pt'],
  ['in-ID', 'id'],
  ['sr-Latn-RS', 'sr'],
  ['ar-EG', 'en'],
  ['iw-IL', 'en'],
  ['zh-Hans-CN', 'en'],
  ['uz-Cyrl-UZ', 'en'],
])('reads Latin text on a %s phone as %s', (deviceLocale, expected) => {
  expect(detectLanguage('Welcome everyone', deviceLocale)).toBe(expected);
});

test.each([
  ['سلام', 'fa-IR', 'fa'],
  ['Добро утро', 'bg-BG', 'bg'],
  ['नमस्ते', 'ne-NP', 'ne'],
  ['東京', 'ja-JP', 'ja'],
])(
  'uses the device language for the ambiguous %s',
  (text, deviceLocale, expected) => {
    expect(detectLanguage(text, deviceLocale)).toBe(expected);
  },
);

test.each([
  ['مرحبا بكم في المدينة', 'fa-IR', 'ar'],
  ['Это новый выпуск', 'uk-UA', 'ru'],
  ['Привіт усім', 'ru-RU', 'uk'],
  ['我们开始吧', 'ja-JP', 'zh'],
])(
  'prefers the letters of %s to the device language',
  (text, deviceLocale, expected) => {
    expect(detectLanguage(text, deviceLocale)).toBe(expected);
  },
);

test.each([
  ['ar', 'iPhone هو الهاتف الذي نتحدث عنه في هذه الحلقة'],
  ['en', 'In Cairo they greet you with مرحبا and a cup of tea.'],
  ['ru', 'Мы были в городе, который называют «Львів», и это было здорово'],
  ['zh', '今天我们来介绍一家很受欢迎的饮料店，名字叫奈雪の茶'],
])('keeps %s for text that quotes a foreign name', (expected, text) => {
  expect(detectLanguage(text, 'en-US')).toBe(expected);
});

test.each([
  ['a loanword', 'أعلنت شركة گوگل عن هاتف جديد في المؤتمر السنوي'],
  ['the Iraqi dialect', 'گلتلك باچر نروح للمدرسة ويا أخوي'],
])('detects Arabic with Persian letters in %s', (_, text) => {
  expect(detectLanguage(text, 'en-US')).toBe('ar');
});

test('detects Persian that is typed with Arabic kaf and yeh', () => {
  const text = 'امروز درباره یک گوشی جدید صحبت می‌کنیم'
    .replaceAll('\u06A9', '\u0643')
    .replaceAll('\u06CC', '\u064A');
  expect(detectLanguage(text, 'en-US')).toBe('fa');
});

test.each([
  ['ar', 'مرحبا بكم https://example.com/products/new-arrivals?source=video'],
  ['ru', 'Привет всем! www.example.com/watch?v=dQw4w9WgXcQ'],
  ['he', 'שלום לכולם @the_example_channel #teleprompter'],
])('detects %s beside a longer link or handle', (expected, text) => {
  expect(detectLanguage(text, 'en-US')).toBe(expected);
});

test('uses the device language for text without letters', () => {
  expect(detectLanguage('3, 2, 1 🎉', 'ar-EG')).toBe('ar');
});

test('has a name for every language that it can detect', () => {
  const names = Object.values(LANGUAGES_BY_WRITING_SYSTEM)
    .flat()
    .map(getLanguageName);
  expect(names.filter(name => name.startsWith('Other'))).toEqual([]);
});
