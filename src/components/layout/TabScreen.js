import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, View} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ListSkeleton from '@components/feedback/ListSkeleton';
import OfflineBanner from '@components/feedback/OfflineBanner';
import UpdateBanner from '@components/feedback/UpdateBanner';
import TabHeader from '@components/headers/TabHeader';
import SearchField from '@components/inputs/SearchField';
import InterruptedVisitNotice from '@components/visit/InterruptedVisitNotice';
import {useCaseSync} from '@hooks/data/useServerState';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useTheme} from '@providers/ThemeProvider';
import {selectIsSignedIn, selectSyncedAt} from '@redux/selectors/app';
import {getErrorMessage} from '@utils/toasts';

import Screen from './Screen';

/**
 * A tab's header, banners, search and refreshable list, with the states before the first sync.
 * `items` are those that match `query`.
 */
const TabScreen = ({
  title,
  summary,
  hasAge,
  items,
  renderItem,
  query,
  onQueryChange,
  emptyState,
}) => {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const hasSynced = useSelector(selectSyncedAt) !== null;
  const sync = useCaseSync();
  const store = useStore();
  const [refresh, isRefreshing] = useAsyncAction(async () => {
    const {error} = await sync.refresh();
    // The sign-in screen explains an expired sign-in itself.
    if (error && selectIsSignedIn(store.getState())) {
      throw error;
    }
  });
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderEmptyList = () => {
    if (query !== '') {
      return (
        <EmptyState
          icon="magnify"
          title={t('lists.search.emptyTitle')}
          message={t('lists.search.emptyMessage')}
        />
      );
    }
    if (hasSynced) {
      return emptyState;
    }
    if (!sync.error) {
      return <ListSkeleton />;
    }
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="warning"
        title={t('lists.loadFailed')}
        message={getErrorMessage(sync.error)}>
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          onPress={() => sync.refresh()}
        />
      </EmptyState>
    );
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={title}
          summary={summary}
          hasAge={hasAge}
          isRefreshing={isRefreshing || (!hasSynced && sync.isSyncing)}
          onRefresh={refresh}
        />
      }>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={info => <View style={tw`pb-3`}>{renderItem(info)}</View>}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow px-4 pb-1`}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            <OfflineBanner />
            <UpdateBanner />
            <InterruptedVisitNotice />
            {(items.length > 0 || query !== '') && (
              <SearchField value={query} onChangeText={onQueryChange} />
            )}
            {/* Adds one gap below the last banner, and none when there is no banner. */}
            <View />
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            colors={[colors.info]}
            tintColor={colors.textMuted}
            progressBackgroundColor={colors.surface}
            onRefresh={refresh}
          />
        }
      />
    </Screen>
  );
};

export default TabScreen;
