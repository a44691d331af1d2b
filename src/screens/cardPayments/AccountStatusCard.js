import { StyleSheet } from 'react-native';
import { AppText, Avatar, Badge, Card, Row } from '../../components';
import { sizes, spacing } from '../../constants/theme';

const CONTENT_BY_STATUS = {
  not_connected: {
    icon: 'credit-card-plus-outline',
    badge: { label: 'Not connected', tone: 'neutral' },
    title: 'Get paid by card',
    message:
      'Connect a Stripe account, and every invoice gets a Pay button. Have your tax ID and bank details at hand.',
  },
  needs_details: {
    icon: 'credit-card-clock-outline',
    badge: { label: 'Needs details', tone: 'warning' },
    title: 'Setup isn’t finished',
    message:
      'Stripe needs more details, or is still checking them. Clients can’t pay by card until that’s done.',
  },
  connected: {
    icon: 'credit-card-check-outline',
    badge: { label: 'Connected', tone: 'success' },
    title: 'Clients can pay by card',
    message:
      'Every invoice has a Pay button. Payouts, refunds and disputes are in your Stripe dashboard.',
  },
  not_configured: {
    icon: 'credit-card-off-outline',
    badge: { label: 'Unavailable', tone: 'neutral' },
    title: 'Card payments aren’t set up',
    message:
      'Ask whoever runs your Yardmark server to add Stripe. You can still record cash and checks.',
  },
};

const AccountStatusCard = ({ status }) => {
  const { icon, badge, title, message } = CONTENT_BY_STATUS[status];

  return (
    <Card aria-live="polite" style={styles.card}>
      <Row justify="space-between" align="flex-start">
        <Avatar icon={icon} tone={badge.tone} size={sizes.thumbnail} />
        <Badge {...badge} />
      </Row>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  title: { marginTop: spacing.sm },
});

export default AccountStatusCard;
