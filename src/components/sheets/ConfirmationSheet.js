import {useTranslation} from 'react-i18next';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';

import BottomSheet from './BottomSheet';

const ConfirmationSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  return (
    <BottomSheet
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={() => sheetProps.onClose()}
          />
        </>
      }
      {...sheetProps}>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </BottomSheet>
  );
};

export default ConfirmationSheet;
