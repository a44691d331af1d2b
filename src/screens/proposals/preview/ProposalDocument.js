import { StyleSheet, View } from 'react-native';
import { getTextColorOnBrand } from '../../../../backend/domain/brandColors';
import { formatDate } from '../../../../backend/domain/formatting';
import {
  AppText,
  Card,
  CompanyLogo,
  Divider,
  Row,
  Stack,
} from '../../../components';
import { DocumentItems } from '../../../components/documents';
import { sizes, spacing } from '../../../constants/theme';

const TextSection = ({ title, text }) =>
  text ? (
    <>
      <Divider />
      <Stack gap={spacing.xs} style={styles.section}>
        <AppText role="heading" variant="overline" color="textSecondary">
          {title}
        </AppText>
        <AppText>{text}</AppText>
      </Stack>
    </>
  ) : null;

/** The branded proposal. `details` come from buildDocumentDetails, and `snapshot` is a node. */
const ProposalDocument = ({
  proposal,
  details: { company, client, propertyAddress },
  snapshot,
}) => {
  const headerTextColor = getTextColorOnBrand(company.brandColor);
  return (
    <Card style={styles.card}>
      <Row style={[styles.header, { backgroundColor: company.brandColor }]}>
        <CompanyLogo company={company} size={sizes.avatar} variant="onBrand" />
        <View style={styles.names}>
          <AppText variant="rowTitle" isBold color={headerTextColor}>
            {company.name}
          </AppText>
          <AppText variant="caption" color={headerTextColor}>
            For {client.name}
          </AppText>
        </View>
      </Row>
      {snapshot}
      <View style={styles.body}>
        <View style={styles.section}>
          <AppText variant="label">{propertyAddress}</AppText>
          <AppText variant="caption" color="textSecondary">
            Valid until {formatDate(proposal.validUntil)}
          </AppText>
        </View>
        <Divider />
        <DocumentItems document={proposal} />
        <TextSection title="Notes" text={proposal.notes} />
        <TextSection title="Terms" text={company.terms} />
        <TextSection
          title="Contact"
          text={[company.phone, company.email, company.address]
            .filter(Boolean)
            .join('\n')}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  names: { flex: 1 },
  body: { paddingHorizontal: spacing.lg },
  section: { paddingVertical: spacing.md },
});

export default ProposalDocument;
