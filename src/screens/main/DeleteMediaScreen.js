import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import Button from '@components/buttons/Button';
import TextButton from '@components/buttons/TextButton';
import EmptyState from '@components/feedback/EmptyState';
import ScreenHeader from '@components/headers/ScreenHeader';
import Screen from '@components/layout/Screen';
import DeleteMediaSheet from '@components/media/DeleteMediaSheet';
import SelectableMediaRow from '@components/media/SelectableMediaRow';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {useMediaSelection} from '@hooks/media/useMediaSelection';
import {useTheme} from '@providers/ThemeProvider';

const DeleteMediaScreen = ({loanCase, navigation}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {items, selectedItems, areAllSelected, toggleItem, toggleAll} =
    useMediaSelection(loanCase.id);
  const [itemsToDelete, setItemsToDelete] = useState(null);
  const count = selectedItems.length;

  const leaveScreen = () => {
    setItemsToDelete(null);
    navigation.goBack();
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('media.delete.title')}
          subtitle={loanCase.borrowerName}>
          {items.length > 0 && (
            <TextButton
              label={t(areAllSelected ? 'media.selectNone' : 'media.selectAll')}
              style={tw`max-w-2/5`}
              onPress={toggleAll}
            />
          )}
        </ScreenHeader>
      }
      bottomBar={<ActiveVisitBar />}
      footer={
        items.length > 0 && (
          <Button
            label={
              count > 0
                ? t('media.delete.selected', {count})
                : t('media.delete.noneSelected')
            }
            icon="trash-can-outline"
            variant="destructive"
            isDisabled={count === 0}
            onPress={() => setItemsToDelete(selectedItems)}
          />
        )
      }>
      <FlatList
        data={items}
        contentContainerStyle={tw`grow gap-2 px-4 pb-4`}
        renderItem={({item}) => (
          <SelectableMediaRow
            media={item}
            isSelected={selectedItems.includes(item)}
            onToggle={toggleItem}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="image-multiple-outline"
            title={t('media.delete.emptyTitle')}
            message={t('media.delete.emptyMessage')}
          />
        }
      />
      {itemsToDelete && (
        <DeleteMediaSheet
          caseId={loanCase.id}
          mediaItems={itemsToDelete}
          onDeleted={leaveScreen}
          onClose={() => setItemsToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default DeleteMediaScreen;
