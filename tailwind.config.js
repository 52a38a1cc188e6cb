const nativeWindPreset = require('nativewind/preset');

const { COLOR_SCHEMES } = require('./src/lib/constants/colors');
const {
  MAX_FORM_WIDTH,
  MIN_TOUCH_SIZE,
  ROUND_BUTTON_SIZE,
  ROW_HEIGHT,
} = require('./src/lib/constants/layout');

// `ColorSchemeProvider` gives each variable its value for the current scheme.
const colors = Object.fromEntries(
  Object.keys(COLOR_SCHEMES.light).map((name) => [name, `var(--${name})`]),
);

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativeWindPreset],
  darkMode: 'class',
  theme: {
    colors,
    fontFamily: {
      regular: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      rounded: 'Nunito_700Bold',
      heavy: 'Nunito_800ExtraBold',
      black: 'Nunito_900Black',
    },

    // Each weight is its own font family.
    fontWeight: {},
    extend: {
      spacing: {
        touch: `${MIN_TOUCH_SIZE}px`,
        roundButton: `${ROUND_BUTTON_SIZE}px`,
        row: `${ROW_HEIGHT}px`,
      },
      maxWidth: { form: `${MAX_FORM_WIDTH}px` },
    },
  },
};
