import i18n from '@translations/i18n';

const getDocumentIcon = mime =>
  mime === 'application/pdf' ? 'file-document-outline' : 'file-image-outline';

/** Returns the `{title, icon}` of a media record. */
export const describeMedia = ({kind, section, title, mime}) => {
  if (kind === 'photo') {
    return {
      title: i18n.t(`uploads.item.photo.${section}`),
      icon: 'image-outline',
    };
  }
  return kind === 'audio'
    ? {title: i18n.t('uploads.item.audio'), icon: 'microphone-outline'}
    : {
        title: title ?? i18n.t('uploads.item.document'),
        icon: getDocumentIcon(mime),
      };
};
