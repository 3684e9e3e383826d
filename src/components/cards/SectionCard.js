import {View} from 'react-native';

import AppText from '@components/base/AppText';
import {useTheme} from '@providers/ThemeProvider';

import Card from './Card';

/** A card with a heading. `action` renders at the heading's trailing edge. */
const SectionCard = ({title, action, children}) => {
  const {tw} = useTheme();
  return (
    <Card>
      <View style={tw`flex-row items-center gap-4`}>
        <AppText role="heading" variant="cardTitle" style={tw`flex-1`}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </Card>
  );
};

export default SectionCard;
