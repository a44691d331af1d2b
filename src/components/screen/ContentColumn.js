import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../constants/theme';

/** Centers content at a readable width, clear of a notch at either side. */
const ContentColumn = ({ style, children }) => {
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.column,
        {
          maxWidth: sizes.contentMaxWidth + left + right,
          paddingLeft: left,
          paddingRight: right,
        },
        style,
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%' },
});

export default ContentColumn;
