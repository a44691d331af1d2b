import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import Divider from './Divider';
import Touchable from './Touchable';

const insertDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

const Card = ({ variant = 'padded', style, children, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], style]}
      {...containerProps}
    >
      {variant === 'rows' ? insertDividers(children) : children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  fields: { padding: spacing.lg, gap: spacing.lg },
  rows: { paddingHorizontal: spacing.lg },
});

export default Card;
