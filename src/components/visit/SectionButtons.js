import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconTile from '@components/base/IconTile';
import Card from '@components/cards/Card';
import Columns from '@components/layout/Columns';
import {SCREENS} from '@constants/screens';
import {PHOTO_SECTIONS} from '@domain/media';
import {useTheme} from '@providers/ThemeProvider';

const SECTION_ICONS = {
  business: 'storefront-outline',
  residence: 'home-outline',
  mortgage: 'bank-outline',
  other: 'camera-outline',
};

/** Opens the camera for each section, and counts its `photos`. */
const SectionButtons = ({photos}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();

  const renderButton = section => {
    const count = photos.filter(photo => photo.section === section).length;
    const name = t(`common.section.${section}`);
    const caption =
      count > 0 ? t('media.photoCount', {count}) : t('visit.addPhoto');
    return (
      <Card
        key={section}
        aria-label={`${name}, ${caption}`}
        style={tw`grow flex-row items-center gap-2.5 px-3 py-2.5`}
        onPress={() => navigation.navigate(SCREENS.camera, {section})}>
        <IconTile
          icon={SECTION_ICONS[section]}
          tone={count > 0 ? 'info' : 'neutral'}
        />
        <View style={tw`flex-1`}>
          <AppText variant="link">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
      </Card>
    );
  };

  return (
    <>
      <Columns>{PHOTO_SECTIONS.slice(0, 2).map(renderButton)}</Columns>
      <Columns>{PHOTO_SECTIONS.slice(2).map(renderButton)}</Columns>
    </>
  );
};

export default SectionButtons;
