import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, drawingColors, radius, useTints } from '../../theme';
import { selectByHash } from '../../utils/selectByHash';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

/** The first character of `name` on a tint. Decorative: show the name beside it. */
export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = selectByHash(Object.values(useTints()), name);
  const [initial] = name.trim().toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.5, lineHeight: size * 0.7 }]}
      >
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: radius.pill,
      borderColor: colors.outline,
    },
    initial: { color: drawingColors.stroke },
  })
);
