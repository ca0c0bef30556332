import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { useTheme } from '@Contexts/ThemeContext';
import type { ValidatedField } from '@Domain/reminderForm';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';

export function FieldError({ field }: { field: ValidatedField }): ReactElement {
  const { isLargeText } = useTheme();
  const getErrorMessage = useErrorMessage();
  return (
    <View accessible role="alert" style={styles.row}>
      {!isLargeText && <AppIcon icon={CircleAlert} size={15} color="dangerText" />}
      <AppText variant="secondary" weight="medium" color="dangerText" style={styles.message}>
        {getErrorMessage(field)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  message: { flex: 1 },
});
