import { formatCount, formatNumber } from '../../../backend/domain/formatting';
import {
  Badge,
  Card,
  CompanyLogo,
  ListRow,
  Screen,
  SectionHeading,
} from '../../components';
import { useCompany, useRecords, useSession } from '../../store';
import SignOutRow from './SignOutRow';
import { ROLES } from './team/roles';
import useMembers from './team/useMembers';

const PAYMENT_ACCOUNT_BADGES = {
  connected: { label: 'Connected', tone: 'success' },
  needs_details: { label: 'Needs details', tone: 'warning' },
};

const SettingsScreen = ({ navigation }) => {
  const company = useCompany();
  const { user } = useSession();
  const { members } = useMembers();
  const priceItemCount = useRecords('priceItems').filter(
    item => item.active,
  ).length;
  const paymentBadge = PAYMENT_ACCOUNT_BADGES[company.paymentAccountStatus];

  const getLinkProps = routeName => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen variant="tab" title="Settings" hasOverlap>
      <Card variant="rows">
        <ListRow
          title={company.name}
          subtitle={`${ROLES[user.role].label} · ${company.currency}`}
          leading={<CompanyLogo company={company} />}
          {...getLinkProps('Branding')}
        />
      </Card>
      <SectionHeading title="Company" />
      <Card variant="rows">
        <ListRow
          icon="palette-outline"
          title="Branding and terms"
          {...getLinkProps('Branding')}
        />
        <ListRow
          icon="tag-outline"
          title="Price list"
          value={formatCount(priceItemCount, 'service')}
          {...getLinkProps('PriceList')}
        />
        <ListRow
          icon="percent-outline"
          title="Tax"
          value={`${formatNumber(company.taxRatePct)}%`}
          {...getLinkProps('Tax')}
        />
        <ListRow
          icon="credit-card-outline"
          title="Card payments"
          value={paymentBadge ? undefined : 'Off'}
          trailing={paymentBadge && <Badge {...paymentBadge} />}
          {...getLinkProps('CardPayments')}
        />
        <ListRow
          icon="bell-outline"
          title="Reminders"
          value={company.remindersEnabled ? 'On' : 'Off'}
          {...getLinkProps('Reminders')}
        />
        <ListRow
          icon="account-group-outline"
          title="Team"
          value={members && formatCount(members.length, 'person', 'people')}
          {...getLinkProps('Team')}
        />
        {user.role === 'owner' && (
          <ListRow
            icon="swap-vertical"
            title="Import and export"
            {...getLinkProps('ImportExport')}
          />
        )}
      </Card>
      <SectionHeading title="You" />
      <Card variant="rows">
        <ListRow
          icon="account-outline"
          title="Account"
          {...getLinkProps('Account')}
        />
        <SignOutRow />
      </Card>
    </Screen>
  );
};

export default SettingsScreen;
