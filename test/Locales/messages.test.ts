import { getMessages } from '@Locales/messages';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the names of its parameters except `count`. */
function getParametersByKey(language) {
  return Object.fromEntries(
    flattenMessages(getMessages(language)).map(([key, message]) => [
      key.replace(PLURAL_SUFFIX, ''),
      (message.match(/{{(?!count)\w+}}/g) ?? []).sort(),
    ]),
  );
}

describe.each(['ru', 'es', 'fr'])('messages in %s', (language) => {
  it('have the keys and parameters of the English messages', () => {
    expect(getParametersByKey(language)).toEqual(getParametersByKey('en'));
  });
});

it('uses a no-break space at French double punctuation and guillemets', () => {
  const invalidMessages = flattenMessages(getMessages('fr')).filter(([, message]) =>
    / [:;?!»]|« /.test(message),
  );

  expect(invalidMessages).toEqual([]);
});
