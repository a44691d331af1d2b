import { useNavigation } from '@react-navigation/native';
import { getIn } from 'formik';
import { Notice } from '../../../components';

/** Why a draft cannot be sent. `error` comes from findPricingErrors. */
const PricingErrorNotice = ({ proposal, error: { field, message } }) => {
  const navigation = useNavigation();
  const [linePath] = field.split('.');
  const description = getIn(proposal, `${linePath}.description`);
  return (
    <Notice
      variant="warning"
      message={description ? `${description}: ${message}` : message}
      actionLabel="Edit"
      onAction={() => navigation.goBack()}
    />
  );
};

export default PricingErrorNotice;
