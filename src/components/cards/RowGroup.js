import {Children, Fragment} from 'react';

import Divider from '@components/base/Divider';
import {useTheme} from '@providers/ThemeProvider';

import Card from './Card';

/** A card whose children are separated by dividers. */
const RowGroup = ({children}) => {
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-0 py-1`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

export default RowGroup;
