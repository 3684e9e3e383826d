import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Avatar from '@components/base/Avatar';
import Card from '@components/cards/Card';
import RowGroup from '@components/cards/RowGroup';
import ScreenHeader from '@components/headers/ScreenHeader';
import SectionLabel from '@components/headers/SectionLabel';
import SegmentedControl from '@components/inputs/SegmentedControl';
import Screen from '@components/layout/Screen';
import LanguageSheet from '@components/settings/LanguageSheet';
import SettingsRow from '@components/settings/SettingsRow';
import SignOutButton from '@components/settings/SignOutButton';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {PERMISSION_NAMES} from '@constants/permissions';
import {SCREENS} from '@constants/screens';
import {useChangeSettings} from '@hooks/useChangeSettings';
import {usePermissions} from '@hooks/usePermissions';
import {useTheme} from '@providers/ThemeProvider';
import {
  selectAppVersion,
  selectOfficer,
  selectSettings,
} from '@redux/selectors/app';
import {selectJobCounts} from '@redux/selectors/jobs';
import {LANGUAGE_NAMES} from '@translations/i18n';
import {describeJobCounts} from '@utils/describeJobCounts';
import {formatPhone} from '@utils/formatPhone';

const THEME_NAMES = ['system', 'light', 'dark'];

const SettingsScreen = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const {tw} = useTheme();
  const changeSettings = useChangeSettings();
  const officer = useSelector(selectOfficer);
  const {theme, language} = useSelector(selectSettings);
  const appVersion = useSelector(selectAppVersion);
  const uploads = describeJobCounts(useSelector(selectJobCounts));
  const {statuses, missingName} = usePermissions(PERMISSION_NAMES);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  const selectLanguage = languageCode => {
    setIsChoosingLanguage(false);
    changeSettings({language: languageCode});
  };

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} />}
      bottomBar={<ActiveVisitBar />}>
      <Card accessible style={tw`flex-row items-center`}>
        <Avatar name={officer.name} />
        <View style={tw`flex-1`}>
          <AppText variant="cardTitle">{officer.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatPhone(officer.phone)}
          </AppText>
        </View>
      </Card>

      <SectionLabel style={tw`mt-1`}>{t('settings.appearance')}</SectionLabel>
      <SegmentedControl
        label={t('settings.appearance')}
        options={THEME_NAMES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={theme}
        onChange={value => changeSettings({theme: value})}
      />

      <SectionLabel style={tw`mt-1`}>{t('settings.thisPhone')}</SectionLabel>
      <RowGroup>
        <SettingsRow
          icon="cloud-upload-outline"
          label={t('uploads.title')}
          value={uploads.label}
          valueColor={uploads.tone}
          onPress={() => navigation.navigate(SCREENS.uploads)}
        />
        <SettingsRow
          icon="translate"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[i18n.resolvedLanguage]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SettingsRow
          icon="shield-check-outline"
          label={t('settings.permissions.title')}
          value={
            statuses &&
            t(
              `settings.permissions.${missingName ? 'someMissing' : 'allAllowed'}`,
            )
          }
          valueColor={missingName ? 'warning' : 'textMuted'}
          onPress={() => navigation.navigate(SCREENS.permissions)}
        />
        <SettingsRow
          icon="information-outline"
          label={t('settings.appVersion')}
          value={appVersion}
        />
      </RowGroup>

      <SignOutButton style={tw`mt-2`} />
      <LanguageSheet
        isOpen={isChoosingLanguage}
        language={language}
        onSelect={selectLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </Screen>
  );
};

export default SettingsScreen;
