import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {LOCATION_CHECK_STYLES} from '@constants/statusStyles';
import {getExpectedPoint} from '@domain/location';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectConfig, selectIsOffline} from '@redux/selectors/app';

import LocationDiagram from './LocationDiagram';

const HEIGHT = 144;

/** The case's expected location, and a `position` in the colour of its `locationCheck`. */
const CaseMap = ({
  loanCase,
  position = null,
  locationCheck = 'pass',
  style,
}) => {
  const {t} = useTranslation();
  const {tw, colors, isDark} = useTheme();
  const {views} = useServices();
  const isOffline = useSelector(selectIsOffline);
  const {matchRadiusM} = useSelector(selectConfig);
  const positionColor = colors[LOCATION_CHECK_STYLES[locationCheck].tone];
  const geometry = {
    center: getExpectedPoint(loanCase),
    radiusM: matchRadiusM,
    position,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('caseDetail.map')}
      style={[tw`overflow-hidden bg-neutralTint`, {height: HEIGHT}, style]}>
      {views.Map && !isOffline ? (
        <views.Map
          {...geometry}
          isDark={isDark}
          colors={{
            primary: colors.primary,
            radiusFill: `${colors.primary}26`,
            position: positionColor,
          }}
          style={tw`flex-1`}
        />
      ) : (
        <LocationDiagram
          {...geometry}
          positionColor={positionColor}
          height={HEIGHT}
        />
      )}
    </View>
  );
};

export default CaseMap;
