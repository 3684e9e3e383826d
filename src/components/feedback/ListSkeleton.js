import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Card from '@components/cards/Card';
import {useTheme} from '@providers/ThemeProvider';

import Skeleton from './Skeleton';

const CARD_COUNT = 4;

const ListSkeleton = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`gap-3`}>
      <Skeleton style={tw`h-12.5 rounded-control`} />
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index}>
          <View style={tw`flex-row items-center gap-3`}>
            <Skeleton style={tw`h-11 w-11 rounded-control`} />
            <View style={tw`flex-1 gap-2`}>
              <Skeleton style={tw`h-4 w-4/5`} />
              <Skeleton style={tw`h-3 w-1/2`} />
            </View>
            <Skeleton style={tw`h-6 w-20`} />
          </View>
          <Skeleton style={tw`h-4 w-5/6`} />
          <Skeleton style={tw`mt-3 h-5 w-1/3`} />
        </Card>
      ))}
    </View>
  );
};

export default ListSkeleton;
