import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import SegmentedControl from '@components/inputs/SegmentedControl';
import SwitchRow from '@components/inputs/SwitchRow';
import {PHOTO_SECTIONS} from '@domain/media';
import {useTheme} from '@providers/ThemeProvider';

/** Edits the `{section, collateral}` of the next photos. */
const PhotoTagFields = ({tags, onChange}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1`}>
      <SegmentedControl
        label={t('media.section')}
        options={PHOTO_SECTIONS.map(section => ({
          value: section,
          label: t(`common.section.${section}`),
        }))}
        value={tags.section}
        onChange={section => onChange({...tags, section})}
      />
      <SwitchRow
        icon="shield-star-outline"
        label={t('media.collateral')}
        isOn={tags.collateral}
        onChange={collateral => onChange({...tags, collateral})}
      />
    </View>
  );
};

export default PhotoTagFields;
