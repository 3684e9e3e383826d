import {FormikProvider} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '@components/base/AppText';
import InfoRow from '@components/base/InfoRow';
import Button from '@components/buttons/Button';
import TextButton from '@components/buttons/TextButton';
import ErrorNotice from '@components/feedback/ErrorNotice';
import FormField from '@components/inputs/FormField';
import PermissionSheet from '@components/permissions/PermissionSheet';
import {TEXT_LIMITS} from '@domain/loanFields';
import {MAX_FILE_BYTES} from '@domain/media';
import {useDocumentAttachment} from '@hooks/media/useDocumentAttachment';
import {useGeotagPermission} from '@hooks/media/useGeotagPermission';
import {useFormatters} from '@providers/FormattersProvider';
import {describeMedia} from '@utils/describeMedia';

import GeotagStatus from './GeotagStatus';

/** The picker opens above this sheet, since iOS cannot present it while a sheet closes. */
const AttachDocumentSheet = ({caseId, sessionId, onClose}) => {
  const {t} = useTranslation();
  const {formatSize} = useFormatters();
  const permissions = useGeotagPermission();
  const {form, file, hasTypedTitle, pickFile, isRunning, error} =
    useDocumentAttachment({
      caseId,
      sessionId,
      onAttached: onClose,
    });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // A press outside the sheet is often meant only to hide the keyboard.
  const requestClose = () =>
    hasTypedTitle ? setIsConfirmingDiscard(true) : onClose();

  const discardFooter = (
    <>
      <Button
        label={t('media.document.discard')}
        variant="destructive"
        onPress={onClose}
      />
      <Button
        label={t('loan.discard.cancel')}
        variant="neutral"
        onPress={() => setIsConfirmingDiscard(false)}
      />
    </>
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(file ? 'media.document.attach' : 'media.document.choose')}
        icon={file ? 'paperclip' : 'folder-open-outline'}
        isLoading={isRunning}
        onPress={file ? form.submitForm : pickFile}
      />
      <Button
        label={t('common.cancel')}
        variant="neutral"
        isDisabled={isRunning}
        onPress={onClose}
      />
    </>
  );

  return (
    <PermissionSheet
      permissions={permissions}
      title={t(
        isConfirmingDiscard
          ? 'media.document.discardTitle'
          : 'media.document.title',
      )}
      footer={isConfirmingDiscard ? discardFooter : footer}
      onClose={() => !isRunning && requestClose()}>
      {file ? (
        <FormikProvider value={form}>
          <InfoRow
            {...describeMedia({...file, kind: 'document', title: file.name})}
            caption={formatSize(file.sizeBytes)}>
            <TextButton label={t('media.document.change')} onPress={pickFile} />
          </InfoRow>
          <FormField
            name="title"
            label={t('media.document.titleLabel')}
            placeholder={t('media.document.titlePlaceholder')}
            maxLength={TEXT_LIMITS.title}
            enterKeyHint="done"
          />
        </FormikProvider>
      ) : (
        <AppText color="textMuted">
          {t('media.document.message', {size: formatSize(MAX_FILE_BYTES)})}
        </AppText>
      )}
      <GeotagStatus />
    </PermissionSheet>
  );
};

export default AttachDocumentSheet;
