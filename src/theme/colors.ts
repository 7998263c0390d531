import type { DisplayStatus } from '@/logic/model/assignment';
import type { TaskKind } from '@/logic/model/taskContent';

export type ColorScheme = 'dark' | 'light';

/** Every status and every task kind is also the name of its colour. */
export type ColorName =
  | DisplayStatus
  | TaskKind
  | 'background'
  | 'surface'
  | 'surfaceRaised'
  | 'border'
  | 'backdrop'
  | 'text'
  | 'textSecondary'
  | 'accent'
  | 'accentFill'
  | 'onAccentFill'
  | 'danger';

export type Colors = Record<ColorName, string>;

/** `hexColor` as `#RRGGBB`, with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The background behind text or an icon of `hexColor`. Every text colour keeps 4.7:1 on its own tint. */
export function getTint(hexColor: string): string {
  return applyOpacity(hexColor, 0.12);
}

const FILL_COLORS = { accentFill: '#F5C242', onAccentFill: '#1A1405' };

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  dark: {
    ...FILL_COLORS,
    background: '#0C0B0A',
    surface: '#171410',
    surfaceRaised: '#231D14',
    border: applyOpacity('#F5C242', 0.16),
    backdrop: applyOpacity('#000000', 0.68),
    text: '#F7F0E1',
    textSecondary: '#B3A587',
    accent: '#F5C242',
    danger: '#FF7A6E',
    done: '#5CC48A',
    late: '#FF9A4D',
    missed: '#FF7A6E',
    excused: '#9DB0C7',
    open: '#B3A587',
    athletic: '#F5C242',
    run: '#4CC3F5',
    cooldown: '#5FD4C8',
    strength: '#C99BFF',
    stretching: '#A9D66B',
    rehab: '#F893BE',
    other: '#B3A587',
  },
  light: {
    ...FILL_COLORS,
    background: '#FAF6EE',
    surface: '#FFFFFF',
    surfaceRaised: '#F2EADB',
    border: applyOpacity('#7D5206', 0.2),
    backdrop: applyOpacity('#231E15', 0.45),
    text: '#231E15',
    textSecondary: '#655840',
    accent: '#7D5206',
    danger: '#A8281E',
    done: '#1B6840',
    late: '#96420A',
    missed: '#A8281E',
    excused: '#465A73',
    open: '#655840',
    athletic: '#7D5206',
    run: '#0A6088',
    cooldown: '#0C675F',
    strength: '#7437AD',
    stretching: '#446412',
    rehab: '#A02760',
    other: '#655840',
  },
};
