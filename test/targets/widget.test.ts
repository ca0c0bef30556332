import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_GROUP_ID, URL_SCHEME, WIDGET_PAYLOAD_KEY } from '@Constants/appIdentity';
import { LANGUAGES } from '@Domain/language';
import { buildWidgetPayload } from '@Domain/widget/widgetPayload';
import * as z from 'zod/mini';

import { buildFormatter, TOKYO } from '../support/builders';

const TARGET_DIRECTORY = path.join(__dirname, '../../targets/widget');

const SCALAR_SCHEMAS: Record<string, z.ZodMiniType> = {
  Bool: z.boolean(),
  Double: z.number(),
  Int: z.int(),
  String: z.string(),
};

function readTargetFile(fileName: string) {
  return readFileSync(path.join(TARGET_DIRECTORY, fileName), 'utf8');
}

const swiftSource = readdirSync(TARGET_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map(readTargetFile)
  .join('\n');

/** Returns a schema that accepts exactly the JSON fields and types of the Codable `swiftType`. */
function buildSchema(swiftType: string): z.ZodMiniType {
  const valueType = /^\[String: (.+)\]$/.exec(swiftType)?.[1];
  if (valueType) return z.record(z.string(), buildSchema(valueType));
  if (swiftType.startsWith('[')) return z.array(buildSchema(swiftType.slice(1, -1)));
  if (SCALAR_SCHEMAS[swiftType]) return SCALAR_SCHEMAS[swiftType];

  const [, body] = new RegExp(`struct ${swiftType}: Codable {([^}]*)}`).exec(swiftSource)!;
  const fields = [...body!.matchAll(/let (\w+): (.+)/g)];
  return z.strictObject(
    Object.fromEntries(fields.map(([, name, fieldType]) => [name, buildSchema(fieldType!)])),
  );
}

it('declares exactly the fields and types of the payload', () => {
  const payload = buildWidgetPayload({
    savedCities: [TOKYO],
    selectedCityIds: [],
    userTimeZone: 'Europe/London',
    formatter: buildFormatter(),
    startYear: 2027,
  });

  const { error } = buildSchema('WidgetPayload').safeParse(JSON.parse(JSON.stringify(payload)));

  expect(error?.issues).toBeUndefined();
});

it('reads the payload where the app stores it', () => {
  expect(swiftSource).toContain(`UserDefaults(suiteName: "${APP_GROUP_ID}")`);
  expect(swiftSource).toContain(`string(forKey: "${WIDGET_PAYLOAD_KEY}")`);
});

it('opens the Clocks tab', () => {
  expect(swiftSource).toContain(`.widgetURL(URL(string: "${URL_SCHEME}://clocks"))`);
});

it.each(LANGUAGES)('translates exactly the string keys that it uses into %p', (language) => {
  const usedKeys = [...swiftSource.matchAll(/"(widget\.\w+)"/g)].map(([, key]) => key);
  const { strings } = JSON.parse(readTargetFile('Localizable.xcstrings'));

  const translatedKeys = Object.keys(strings).filter(
    (key) => strings[key].localizations[language]?.stringUnit.value,
  );

  expect(translatedKeys.sort()).toEqual(usedKeys.sort());
});
