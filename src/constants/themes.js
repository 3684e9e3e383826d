import {create} from 'twrnc';

import {COLORS} from './colors';

const RADII = {chip: '8px', control: '12px', card: '16px', sheet: '24px'};

/** One twrnc instance a scheme, so that a dark subtree can render inside a light screen. */
const createTheme = scheme => ({
  isDark: scheme === 'dark',
  colors: COLORS[scheme],
  tw: create({theme: {extend: {colors: COLORS[scheme], borderRadius: RADII}}}),
});

export const THEMES = {light: createTheme('light'), dark: createTheme('dark')};
