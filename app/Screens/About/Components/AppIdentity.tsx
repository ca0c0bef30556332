import { AppText } from '@Components/AppText';
import { APP_NAME } from '@Constants/appIdentity';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { ZONE_DATA_VERSION } from '@Domain/timeZone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

const ICON_SIZE = 88;
/** The corner radius of an iOS app icon, relative to its size. */
const ICON_RADIUS_RATIO = 0.225;

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().deviceEnvironment;

  return (
    <View style={styles.container}>
      <Image
        aria-hidden
        source={require('../../../../assets/images/icon.png')}
        style={styles.icon}
      />
      <AppText variant="heading" style={styles.text}>
        {APP_NAME}
      </AppText>
      <AppText variant="secondary" color="secondaryText" style={styles.text}>
        {t('about.version', { version: appVersion })}
      </AppText>
      <AppText variant="secondary" color="secondaryText" style={styles.text}>
        {t('about.zoneData', { version: ZONE_DATA_VERSION })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingTop: SPACING.gap },
  icon: {
    alignSelf: 'center',
    width: ICON_SIZE,
    height: ICON_SIZE,
    marginBottom: SPACING.gap,
    borderRadius: ICON_SIZE * ICON_RADIUS_RATIO,
  },
  text: { textAlign: 'center' },
});
