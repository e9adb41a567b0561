import type { Rating } from '@/domain/rating';

/** A fill and the text colour that has a contrast of at least 4.5:1 on it. */
export interface Tone {
  background: string;
  text: string;
}

export interface RatingColors extends Tone {
  /** The saturated colour of markers and band bars. */
  solid: string;
  onSolid: string;
}

export interface Palette {
  scheme: 'light' | 'dark';
  background: string;
  /** Cards and fields on `background`. */
  surface: string;
  /** Controls and cards that float over the map or a photo. */
  floating: string;
  separator: string;
  textPrimary: string;
  textSecondary: string;
  textDisabled: string;
  accent: string;
  onAccent: string;
  accentTone: Tone;
  danger: string;
  toast: Tone & { action: string };
  /** A `boxShadow` value. */
  shadow: string;
  /** Dims the screen behind a dialog. */
  scrim: string;
  rating: Record<Rating, RatingColors>;
}
