import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import BottomSheet from '@components/sheets/BottomSheet';
import {useTheme} from '@providers/ThemeProvider';
import {LANGUAGE_NAMES} from '@translations/i18n';

/** A null `language` follows the phone's language. */
const LanguageSheet = ({isOpen, language, onSelect, onClose}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const options = [
    [null, t('settings.phoneLanguage')],
    ...Object.entries(LANGUAGE_NAMES),
  ];

  const renderOption = ([languageCode, label]) => {
    const isSelected = languageCode === language;
    return (
      <Touchable
        key={label}
        role="radio"
        aria-checked={isSelected}
        style={tw.style(
          'min-h-13 flex-row items-center gap-3 rounded-control border px-4 py-2',
          isSelected ? 'border-info bg-infoTint' : 'border-border',
        )}
        onPress={() => onSelect(languageCode)}>
        <AppText variant="value" style={tw`flex-1`}>
          {label}
        </AppText>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'info' : 'inputBorder'}
        />
      </Touchable>
    );
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('settings.language')}
      onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('settings.language')}
        style={tw`gap-2`}>
        {options.map(renderOption)}
      </View>
    </BottomSheet>
  );
};

export default LanguageSheet;
