import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {discardJob} from '@redux/thunks/uploads';
import {describeJob} from '@utils/describeJob';
import {showToast} from '@utils/toasts';

const RemoveJobSheet = ({item, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [removeJob] = useAsyncAction(async () => {
    onClose();
    await dispatch(discardJob(item.id));
    showToast(t('uploads.remove.done'));
  });
  const consequence = item.action === 'uploadFile' ? item.media.kind : 'change';

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t('uploads.remove.title', {title: describeJob(item).title})}
      message={t(`uploads.remove.consequence.${consequence}`)}
      confirmLabel={t('uploads.remove.confirm')}
      cancelLabel={t('uploads.remove.keep')}
      onConfirm={removeJob}
      onClose={onClose}
    />
  );
};

export default RemoveJobSheet;
