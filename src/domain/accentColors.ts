import { z } from 'zod';

export const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** The accent palette by display name, in swatch order. */
export const ACCENT_COLORS = {
  Cobalt: '#1F4FB8',
  Violet: '#5B3FA8',
  Berry: '#A3266B',
  Burgundy: '#7B2233',
  Terracotta: '#B8431A',
  Bronze: '#80602A',
  Teal: '#0B6B6B',
  Forest: '#24483C',
  Navy: '#1E3A5F',
  Graphite: '#3A414B',
} as const;
