import en from '@/constants/translations/en.json';
import zh from '@/constants/translations/zh.json';
import openApiDocument from '../backend/openapi.json';

/** Maps each dotted key to its text. Chinese has no singular, so `_one` forms are left out. */
function flattenTexts(resource, prefix = '') {
  return Object.entries(resource).reduce((texts, [name, value]) => {
    if (name.endsWith('_one') || Array.isArray(value)) return texts;
    const key = `${prefix}${name}`;
    return {
      ...texts,
      ...(typeof value === 'string' ? { [key]: value } : flattenTexts(value, `${key}.`)),
    };
  }, {});
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

const englishTexts = flattenTexts(en);
const chineseTexts = flattenTexts(zh);

it('has the same keys in English and Chinese', () => {
  expect(Object.keys(chineseTexts).sort()).toEqual(Object.keys(englishTexts).sort());
});

it('interpolates the same values in English and Chinese', () => {
  const mismatchedKeys = Object.keys(englishTexts).filter(
    (key) => listPlaceholders(englishTexts[key]) !== listPlaceholders(chineseTexts[key]),
  );

  expect(mismatchedKeys).toEqual([]);
});

describe.each([
  ['English', englishTexts],
  ['Chinese', chineseTexts],
])('%s', (_language, texts) => {
  it('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  it('has a text for every error code of the server', () => {
    const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

    expect(errorCodes.filter((code) => !texts[`errors.${code}`])).toEqual([]);
  });
});
