import { THEME_COLORS } from '@Constants/theme';

import { getContrast, MIN_CONTRAST } from '../support/contrast';

const TEXT_AND_FILL_TOKENS = [
  ['text', 'raisedSurface'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['onAccent', 'accent'],
  ['accentText', 'surface'],
  ['accentText', 'accentSurface'],
  ['dangerText', 'background'],
  ['dangerText', 'dangerSurface'],
  ['warningText', 'warningSurface'],
  ['tabBarSecondaryText', 'tabBar'],
  ['toastActionText', 'toast'],
];

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_colorScheme, colors) => {
  it.each(TEXT_AND_FILL_TOKENS)(
    'gives %s on %s a contrast of at least 4.5',
    (textToken, fillToken) => {
      expect(getContrast(colors[textToken], colors[fillToken])).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    },
  );
});
