import { LIMITS } from '@taste-archive/contract';
import fc from 'fast-check';
import { z } from 'zod';

const ODD_TEXT = [
  ...['', ' ', '\u200b', '\0', 'a\0b', '\ud800', 'a\udfffb', '\\u0000', '\uffff', '\r\nBcc: x'],
  ...[
    "'",
    '"',
    '\\',
    '%',
    '_',
    '{',
    '$1',
    "'); --",
    'a:* & !b | (c <-> d)',
    ':*',
    '(?',
    '[a-',
    '../..',
  ],
  ...[
    'ﷺ'.repeat(50),
    'ﷺ'.repeat(200),
    'İ'.repeat(80),
    '각'.repeat(200),
    '🦉'.repeat(300),
    `e${'\u0301'.repeat(49)}`,
  ],
  ...['a '.repeat(100), 'a'.repeat(5001), '__proto__', 'constructor', 'NULL'],
  ...['two..dots@example.test', '.@example.test', 'a@example.test, b@example.test'],
];

const ODD_DATES = [
  '2023-02-29',
  '2024-13-01',
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '-0001-01-01',
  'infinity',
];

export const ODD_TIMES = [
  ...ODD_DATES.map((day) => `${day}T00:00:00+00:00`),
  ...[
    '24:00:00+00:00',
    '23:59:60+00:00',
    '00:00:00+23:59',
    `00:00:00.${'9'.repeat(200)}+00:00`,
  ].map((time) => `2024-01-01T${time}`),
];

export const ODD_NUMBERS = [
  ...[0, -1, 0.1, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 2 ** 63],
  ...[1e-40, 1e-50, 5e-324, 3.5e38, 1e308, 'NaN', 'Infinity', '1e999', '0x10'],
];

export const oddText = fc.constantFrom(...ODD_TEXT);

export const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(...ODD_NUMBERS, ...ODD_DATES),
  fc.constantFrom(null, true, [], [null], [[]], {}, { length: 1e9 }),
);

/** Values that fit a JSON Schema, or with `odd`, values of its kind that are likely to hurt. */
function valuesOf(schema, realIds, odd) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((one) => valuesOf(one, realIds, odd)));
  if (schema.type === 'array')
    return fc.array(valuesOf(schema.items, realIds, odd), { maxLength: 4 });
  if (schema.format === 'date')
    return fc.constantFrom(...(odd ? ODD_DATES : ['2024-02-29', '1900-01-01']));
  if (['integer', 'number'].includes(schema.type)) {
    const range = { min: Math.ceil(schema.minimum ?? 1), max: schema.maximum ?? 5 };
    return odd ? fc.constantFrom(...ODD_NUMBERS) : fc.integer(range);
  }
  if (odd) return oddText;
  if (schema.enum || schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return fc.constantFrom(...realIds);
  if (schema.type === 'string') return fc.string({ unit: 'binary', maxLength: schema.maxLength });
  return { boolean: fc.boolean(), null: fc.constant(null) }[schema.type];
}

/** For each field of an object's schema, its fitting values and its odd ones. */
export function fieldsOf(schema, realIds) {
  const { properties } = z.toJSONSchema(schema, { io: 'input' });
  return Object.entries(properties).map(([name, field]) => ({
    name,
    fitting: valuesOf(field, realIds, false),
    odd: fc.oneof({ weight: 3, arbitrary: valuesOf(field, realIds, true) }, oddValue),
  }));
}

const JSON_TYPE = 'application/json';
const MULTIPART = 'multipart/form-data; boundary=b';
const part = (disposition) =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nName,Year`;

/** Bodies that no schema gets to see, as [content type, content]. */
export const BROKEN_BODIES = {
  'no JSON': [JSON_TYPE, ''],
  'unfinished JSON': [JSON_TYPE, '{"id":'],
  'JSON that is no object': [JSON_TYPE, '"text"'],
  'JSON that is not UTF-8': [JSON_TYPE, Buffer.from('{"body":"\xff\xc0"}', 'latin1')],
  'a prototype': [JSON_TYPE, '{"__proto__":{"role":"moderator"}}'],
  'deep nesting': [JSON_TYPE, `{"body":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
  'too many bytes': [JSON_TYPE, `"${'a'.repeat(LIMITS.jsonBytes)}"`],
  'plain text': ['text/plain', '{}'],
  'a form': ['application/x-www-form-urlencoded', 'id=1'],
  'a type that is none': [';;/', '{}'],
  'multipart with no boundary': ['multipart/form-data', 'text'],
  'multipart with no parts': [MULTIPART, '--b--\r\n'],
  'multipart with a broken header': [MULTIPART, '--b\r\n: \0\r\n\r\n\r\n--b--\r\n'],
  'multipart that breaks off': [MULTIPART, part('name="file"; filename="a.csv"')],
  'multipart with text for a file': [MULTIPART, `${part('name="file"')}\r\n--b--\r\n`],
};
