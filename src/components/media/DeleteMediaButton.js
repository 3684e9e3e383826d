import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import IconButton from '@components/buttons/IconButton';
import {selectCanChangeMedia} from '@redux/selectors/cases';
import {describeMedia} from '@utils/describeMedia';
import {showToast} from '@utils/toasts';

import DeleteMediaSheet from './DeleteMediaSheet';

/** Deletes one item after a confirmation, or gives the rule that forbids it. */
const DeleteMediaButton = ({media, ...buttonProps}) => {
  const {t} = useTranslation();
  const canDelete = useSelector(state =>
    selectCanChangeMedia(state, media.caseId),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const close = () => setIsConfirming(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('media.delete.item', {title: describeMedia(media).title})}
        color="textMuted"
        onPress={() =>
          canDelete
            ? setIsConfirming(true)
            : showToast(t('errors.delete_not_allowed'), 'info')
        }
        {...buttonProps}
      />
      {isConfirming && (
        <DeleteMediaSheet
          caseId={media.caseId}
          mediaItems={[media]}
          onDeleted={close}
          onClose={close}
        />
      )}
    </>
  );
};

export default DeleteMediaButton;
