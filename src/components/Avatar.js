import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../backend/domain/initials';
import { radii, sizes, tones } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const Avatar = ({ name = '', icon, tone = 'success', size = sizes.avatar }) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      { width: size, height: size, backgroundColor: tones[tone].background },
    ]}
  >
    {icon ? (
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    ) : (
      <AppText isBold color={tones[tone].text} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default Avatar;
