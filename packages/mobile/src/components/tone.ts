// The fill and content tokens of banners and badges.

export const TONES = {
  neutral: { fill: 'fill', content: 'text' },
  accent: { fill: 'accentTint', content: 'accent' },
  good: { fill: 'goodTint', content: 'good' },
  error: { fill: 'errorTint', content: 'error' },
} as const;

export type Tone = keyof typeof TONES;
