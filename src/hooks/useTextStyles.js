import {TEXT_STYLES_BY_LANGUAGE} from '@constants/typography';
import {useFormatters} from '@providers/FormattersProvider';

/** Returns the text style of each variant, in the current language's fonts. */
export const useTextStyles = () =>
  TEXT_STYLES_BY_LANGUAGE[useFormatters().language];
