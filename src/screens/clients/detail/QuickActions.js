import { useNavigation } from '@react-navigation/native';
import { Linking, StyleSheet } from 'react-native';
import {
  ActionSheet,
  AppText,
  Avatar,
  Card,
  Touchable,
} from '../../../components';
import { fontScaleLimits, spacing } from '../../../constants/theme';
import useToast from '../../../hooks/useToast';
import { usePlatform } from '../../../platform/PlatformContext';
import useEstimateStart from '../useEstimateStart';

/** An extension is dialed after a pause, which a `tel:` URL writes as a comma. */
const getPhoneUrl = phone =>
  `tel:${phone.replace(/(ext|x)\D*(?=\d)/i, ',').replace(/[^\d+,]/g, '')}`;

const getEmailUrl = email => `mailto:${email}`;

const QuickActions = ({ client, properties, onLogNote }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const { clipboard } = usePlatform();
  const { startEstimate, propertySheetProps } = useEstimateStart();

  const openContact = ({ value, getUrl, missingMessage }) => {
    if (!value) {
      showToast(missingMessage, {
        variant: 'error',
        actionLabel: 'Add',
        onAction: () =>
          navigation.navigate('ClientForm', { clientId: client.id }),
      });
      return;
    }
    Linking.openURL(getUrl(value)).catch(() =>
      showToast(`No app on this device can open ${value}.`, {
        variant: 'error',
        actionLabel: 'Copy',
        onAction: () => clipboard.copyText(value),
      }),
    );
  };

  const actions = [
    {
      label: 'Call',
      icon: 'phone',
      onPress: () =>
        openContact({
          value: client.phone,
          getUrl: getPhoneUrl,
          missingMessage: 'No phone number yet.',
        }),
    },
    {
      label: 'Email',
      icon: 'email',
      onPress: () =>
        openContact({
          value: client.email,
          getUrl: getEmailUrl,
          missingMessage: 'No email yet.',
        }),
    },
    { label: 'Log note', icon: 'note-edit', onPress: onLogNote },
    {
      label: 'Estimate',
      icon: 'clipboard-plus',
      onPress: () => startEstimate({ client, properties }),
    },
  ];

  return (
    <Card style={styles.card}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Avatar icon={icon} tone="tint" />
          <AppText
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
      <ActionSheet {...propertySheetProps} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs + spacing.xxs },
});

export default QuickActions;
