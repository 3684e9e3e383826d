import {useSelector} from 'react-redux';

import {useServices} from '@providers/ServicesProvider';
import {selectConfig} from '@redux/selectors/app';

import {useAsyncAction} from './useAsyncAction';

/** `hasStore` is false when the organization has configured no store URL for this platform. */
export const useAppStore = () => {
  const {device} = useServices();
  const {androidStoreUrl, iosStoreUrl} = useSelector(selectConfig);
  const storeUrl = device.platform === 'ios' ? iosStoreUrl : androidStoreUrl;
  const [openStore] = useAsyncAction(() => device.openUrl(storeUrl));
  return {hasStore: storeUrl !== null, openStore};
};
