import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@components/base/Icon';
import IconButton from '@components/buttons/IconButton';
import {TEXT_LIMITS} from '@domain/loanFields';
import {useIsCompact} from '@hooks/useIsCompact';
import {useTheme} from '@providers/ThemeProvider';

import BareInput from './BareInput';

const SearchField = ({value, onChangeText}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isCompact = useIsCompact();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={tw.style(
        'min-h-12.5 flex-row items-center gap-2 rounded-control border bg-surface pl-3.5',
        isFocused ? 'border-info' : 'border-border',
      )}>
      <Icon name="magnify" color="textMuted" />
      <BareInput
        variant="body"
        role="searchbox"
        aria-label={t('lists.search.label')}
        placeholder={t(
          isCompact ? 'lists.search.shortLabel' : 'lists.search.label',
        )}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.address}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('lists.search.clear')}
          color="textMuted"
          hasOutline={false}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

export default SearchField;
