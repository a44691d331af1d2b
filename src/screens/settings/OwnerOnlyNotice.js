import { Notice } from '../../components';

const OwnerOnlyNotice = ({ subject }) => (
  <Notice variant="readOnly" message={`Only an owner can change ${subject}.`} />
);

export default OwnerOnlyNotice;
