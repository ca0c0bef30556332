import { resolveSoundId } from '@Domain/sound';

it('keeps a known sound id', () => {
  expect(resolveSoundId('chime')).toBe('chime');
});

it('resolves an unknown sound id to the default', () => {
  expect(resolveSoundId('gong')).toBe('default');
});
