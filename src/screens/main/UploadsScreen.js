import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Divider from '@components/base/Divider';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import OfflineBanner from '@components/feedback/OfflineBanner';
import ScreenHeader from '@components/headers/ScreenHeader';
import SectionLabel from '@components/headers/SectionLabel';
import Screen from '@components/layout/Screen';
import QueueRow from '@components/uploads/QueueRow';
import QueueSummary from '@components/uploads/QueueSummary';
import RemoveJobSheet from '@components/uploads/RemoveJobSheet';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useTheme} from '@providers/ThemeProvider';
import {selectIsOffline} from '@redux/selectors/app';
import {selectQueueItems} from '@redux/selectors/jobs';
import {retryJobs} from '@redux/thunks/uploads';
import {showToast} from '@utils/toasts';

const groupItems = items =>
  [
    {key: 'failed', data: items.filter(item => item.state === 'failed')},
    {key: 'pending', data: items.filter(item => item.state !== 'failed')},
  ].filter(section => section.data.length > 0);

const UploadsScreen = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const items = useSelector(selectQueueItems);
  const isOffline = useSelector(selectIsOffline);
  const [itemToRemove, setItemToRemove] = useState(null);
  const canRetry = items.some(
    item => item.state === 'failed' || item.nextAttemptAt,
  );

  const [retry] = useAsyncAction(async jobIds => {
    await dispatch(retryJobs(jobIds));
    showToast(
      t(isOffline ? 'uploads.retryingOffline' : 'uploads.retrying'),
      'info',
    );
  });

  // Each row draws its part of the section's card, so that the list stays virtualized.
  const renderItem = ({item, index, section}) => (
    <View
      style={tw.style(
        'border-l border-r border-border bg-surface px-4',
        index === 0 && 'rounded-t-card border-t pt-1',
        index === section.data.length - 1 && 'rounded-b-card border-b pb-1',
      )}>
      {index > 0 && <Divider />}
      <QueueRow item={item} onRetry={retry} onRemove={setItemToRemove} />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('uploads.title')} />}
      bottomBar={<ActiveVisitBar />}
      footer={
        canRetry && (
          <Button
            label={t('uploads.retryAll')}
            icon="refresh"
            onPress={() => retry()}
          />
        )
      }>
      <SectionList
        sections={groupItems(items)}
        renderItem={renderItem}
        renderSectionHeader={({section}) => (
          <SectionLabel style={tw`mb-3 mt-4`}>
            {t(`uploads.section.${section.key}`)}
          </SectionLabel>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={tw`grow px-4 pb-4`}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            <OfflineBanner />
            {items.length > 0 && <QueueSummary items={items} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('uploads.emptyTitle')}
            message={t('uploads.emptyMessage')}
          />
        }
      />
      {itemToRemove && (
        <RemoveJobSheet
          item={itemToRemove}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </Screen>
  );
};

export default UploadsScreen;
