import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  children: ReactNode;
  title?: string;
  footnote?: string;
}

/** A card with a divider between its direct children. */
export function ListGroup({ children, title, footnote }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      ) : null}
      <Card hasPadding={false}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="bodySmall" color="secondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  })
);
