import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

const SectionHeading = ({ title, action = null }) => (
  <Row justify="space-between" style={styles.heading}>
    <AppText role="heading" variant="overline" color="textSecondary">
      {title}
    </AppText>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});

export default SectionHeading;
