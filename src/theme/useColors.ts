import { useColorScheme } from 'react-native';
import { darkColors, darkTints, lightColors, lightTints, type Colors, type Tints } from './colors';

function useSchemeValue<Value>(lightValue: Value, darkValue: Value): Value {
  return useColorScheme() === 'dark' ? darkValue : lightValue;
}

export function useColors(): Colors {
  return useSchemeValue(lightColors, darkColors);
}

export function useTints(): Tints {
  return useSchemeValue(lightTints, darkTints);
}

/** Calls `createStyles` once per color scheme and returns a hook that selects the current result. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles(): Styles {
    return useSchemeValue(lightStyles, darkStyles);
  };
}
