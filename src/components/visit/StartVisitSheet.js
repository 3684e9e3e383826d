import {useTranslation} from 'react-i18next';

import InfoRow from '@components/base/InfoRow';
import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import CaseMap from '@components/maps/CaseMap';
import PermissionSheet from '@components/permissions/PermissionSheet';
import {MAX_GOOD_ACCURACY_M} from '@domain/location';
import {useVisitStart} from '@hooks/visit/useVisitStart';
import {useTheme} from '@providers/ThemeProvider';

import BatteryOffer from './BatteryOffer';
import LocationSearchRow from './LocationSearchRow';

const getLocationWarningKey = ({status, fix, locationCheck}) => {
  if (status !== 'ready') {
    return null;
  }
  if (fix.accuracyM > MAX_GOOD_ACCURACY_M) {
    return 'visit.start.weakFix';
  }
  return locationCheck === 'pass' ? null : 'visit.start.distanceIsSaved';
};

/** Holds the location watch while mounted. */
const StartVisitSheet = ({loanCase, onClose}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const visitStart = useVisitStart(loanCase, onClose);
  const {location, batteryOffer, isStorageFull, isStarting} = visitStart;
  const warningKey = getLocationWarningKey(location);
  const closeUnlessStarting = () => !isStarting && onClose();

  const footer = (
    <>
      {isStorageFull && (
        <Notice
          tone="danger"
          icon="harddisk-remove"
          message={t('visit.start.storageFull')}
        />
      )}
      <ErrorNotice error={visitStart.error} />
      {location.status === 'unavailable' ? (
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          onPress={visitStart.retryLocation}
        />
      ) : (
        <Button
          label={t('visit.start.confirm')}
          icon="record-circle-outline"
          isDisabled={location.status !== 'ready' || isStorageFull}
          isLoading={isStarting}
          onPress={visitStart.start}
        />
      )}
    </>
  );

  return (
    <PermissionSheet
      permissions={visitStart.permissions}
      title={t('visit.start.title')}
      footer={footer}
      onClose={closeUnlessStarting}>
      <CaseMap
        loanCase={loanCase}
        position={location.fix}
        locationCheck={location.locationCheck}
        style={tw`rounded-card`}
      />
      <LocationSearchRow location={location} onCancel={closeUnlessStarting} />
      {location.status !== 'unavailable' && (
        <InfoRow
          icon="microphone-outline"
          title={t('visit.start.consentTitle')}
          caption={t('visit.start.consentQuestion')}
        />
      )}
      {warningKey && (
        <Notice icon="information-outline" message={t(warningKey)} />
      )}
      {visitStart.isStorageLow && (
        <Notice
          tone="warning"
          icon="harddisk"
          message={t('visit.storage.low')}
        />
      )}
      {batteryOffer.isVisible && (
        <BatteryOffer
          onAccept={batteryOffer.accept}
          onDismiss={batteryOffer.dismiss}
        />
      )}
    </PermissionSheet>
  );
};

export default StartVisitSheet;
