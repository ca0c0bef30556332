export const FONT_FAMILIES = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
}

export const TEXT_VARIANTS = {
  time: { fontSize: 36, lineHeight: 42, weight: 'medium', letterSpacing: -0.8 },
  screenTitle: { fontSize: 28, lineHeight: 34, weight: 'semibold', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, weight: 'semibold', letterSpacing: -0.2 },
  city: { fontSize: 20, lineHeight: 26, weight: 'semibold', letterSpacing: -0.2 },
  cardTitle: { fontSize: 17, lineHeight: 22, weight: 'medium' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'medium' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  marker: { fontSize: 12, lineHeight: 16, weight: 'medium' },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
