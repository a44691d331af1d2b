import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components';
import { useEditorState } from '../EditorContext';
import { getReadout } from './readouts';

/** The live size of the outline. `placeholder` stands in for the details until there are any. */
const Readout = ({ title, placeholder, actions = null }) => {
  const { value, details } = useEditorState(getReadout);
  return (
    <View>
      <Row gap={0}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText variant="amount">{value}</AppText>
        </View>
        {actions}
      </Row>
      <AppText color="textSecondary">{details || placeholder}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

export default Readout;
