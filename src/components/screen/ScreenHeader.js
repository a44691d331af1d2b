import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontScaleLimits, sizes, spacing } from '../../constants/theme';
import AppText, { FontScaleLimitContext } from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';
import Stack from '../Stack';
import ContentColumn from './ContentColumn';

const ScreenHeader = ({
  title,
  subtitle,
  variant,
  actions,
  onBack,
  children,
}) => {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTab = variant === 'tab';

  return (
    <ContentColumn>
      <Stack
        style={[
          styles.header,
          { paddingTop: Math.max(top + spacing.xs, spacing.lg) },
        ]}
      >
        <FontScaleLimitContext value={fontScaleLimits.chrome}>
          <Row style={styles.bar}>
            {!isTab && (
              <IconButton
                icon="arrow-left"
                label="Back"
                variant="header"
                onPress={onBack ?? (() => navigation.goBack())}
              />
            )}
            <View style={isTab ? styles.tabTitles : styles.detailTitles}>
              <AppText
                role="heading"
                variant={isTab ? 'title' : 'heading'}
                color="onPrimary"
                numberOfLines={isTab ? 1 : 2}
              >
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText
                  variant="caption"
                  color="onPrimaryMuted"
                  numberOfLines={1}
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            {actions}
          </Row>
        </FontScaleLimitContext>
        {children}
      </Stack>
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
  bar: { minHeight: sizes.touchTarget },
  tabTitles: { flexGrow: 1 },
  detailTitles: { flex: 1 },
});

export default ScreenHeader;
