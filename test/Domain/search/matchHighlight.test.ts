import { splitTextByMatches } from '@Domain/search/matchHighlight';

it.each([
  ['Tokyo', 'to', '[To]kyo'],
  ['São Paulo', 'SAO p', '[São] [P]aulo'],
  ['Нью-Йорк', 'йор', 'Нью-[Йор]к'],
  ['Gießen', 'giess', '[Gieß]en'],
  ['Xi’an', 'xia', '[Xi’a]n'],
  ['H\u0331olon', 'h', '[H\u0331]olon'],
  ['San Salvador', 's sal', '[S]an [Sal]vador'],
  ['Boston', 'to', 'Boston'],
  ['Mumbai', 'bombay', 'Mumbai'],
  ['St. Louis', '', 'St. Louis'],
])('highlights %s for the query "%s" as %s', (name, query, expectedText) => {
  const segments = splitTextByMatches(name, query);

  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    expectedText,
  );
});
