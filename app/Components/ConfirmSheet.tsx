import { SPACING } from '@Constants/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={props.isVisible} onClose={props.onCancel} title={props.title}>
      <AppText color="secondaryText" style={styles.message}>
        {props.message}
      </AppText>
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={props.onCancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.gap, marginBottom: SPACING.medium, textAlign: 'center' },
});
