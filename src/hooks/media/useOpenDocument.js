import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAsyncAction} from '@hooks/useAsyncAction';
import {useServices} from '@providers/ServicesProvider';
import {loadMediaFile} from '@redux/thunks/media';
import {describeMedia} from '@utils/describeMedia';
import {showToast} from '@utils/toasts';

/** Returns `[open, isOpening]`. `open` downloads the file if needed, then opens the system viewer. */
export const useOpenDocument = media => {
  const {t} = useTranslation();
  const {documentViewer} = useServices();
  const dispatch = useDispatch();
  return useAsyncAction(async () => {
    const wasOpened = await documentViewer.open({
      path: await dispatch(loadMediaFile(media)),
      mime: media.mime,
      title: describeMedia(media).title,
    });
    if (!wasOpened) {
      showToast(t('media.document.noViewer'), 'error');
    }
  });
};
