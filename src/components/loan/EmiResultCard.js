import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Divider from '@components/base/Divider';
import IconButton from '@components/buttons/IconButton';
import Card from '@components/cards/Card';
import {calculateEmi} from '@domain/emi';
import {useIsCompact} from '@hooks/useIsCompact';
import {useFormatters} from '@providers/FormattersProvider';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {showToast} from '@utils/toasts';

const NO_VALUE = '–';
const MAX_DISPLAY_LENGTH = 12;

/** `terms` is `{loanAmount, ratePct, tenureMonths}`, or null while the inputs are invalid. */
const EmiResultCard = ({terms}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {clipboard} = useServices();
  const {formatExactMoney} = useFormatters();
  const isCompact = useIsCompact();
  const amounts = terms && {
    principal: terms.loanAmount,
    ...calculateEmi({...terms, principal: terms.loanAmount}),
  };
  const formatAmount = name =>
    amounts ? formatExactMoney(amounts[name]) : NO_VALUE;
  const emiText = formatAmount('emi');
  const isEmiLong = emiText.length > MAX_DISPLAY_LENGTH;

  const copyEmi = () => {
    clipboard.setText(amounts.emi);
    showToast(t('emi.copiedToClipboard'));
  };

  const renderShare = (name, color) =>
    Number(amounts[name]) > 0 && (
      <View
        style={[
          tw`min-w-1 bg-${color}`,
          {flexGrow: (100 * amounts[name]) / amounts.totalPayable},
        ]}
      />
    );

  const renderRow = (name, dotColor) => (
    <View
      accessible
      style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
      <View style={tw`flex-row items-center gap-2`}>
        {dotColor && <View style={tw`h-2 w-2 rounded-full bg-${dotColor}`} />}
        <AppText
          variant={dotColor ? 'body' : 'cardTitle'}
          color={dotColor ? 'textMuted' : 'text'}>
          {t(`emi.${name}`)}
        </AppText>
      </View>
      <AppText variant={dotColor ? 'value' : 'cardTitle'} style={tw`ml-auto`}>
        {formatAmount(name)}
      </AppText>
    </View>
  );

  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View accessible aria-live="polite" style={tw`flex-1`}>
          <AppText variant="label" color="textMuted">
            {t('emi.emi')}
          </AppText>
          <AppText
            variant={isEmiLong ? 'title' : 'display'}
            color={amounts ? 'info' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={isEmiLong && isCompact && tw`text-[19px]`}>
            {emiText}
          </AppText>
        </View>
        {amounts && (
          <IconButton
            icon="content-copy"
            label={t('emi.copyToClipboard')}
            onPress={copyEmi}
          />
        )}
      </View>
      <View
        aria-hidden
        style={tw.style(
          'my-1.5 h-3 flex-row gap-0.5 overflow-hidden rounded-full',
          !amounts && 'bg-neutralTint',
        )}>
        {amounts && renderShare('principal', 'primary')}
        {amounts && renderShare('totalInterest', 'accent')}
      </View>
      {renderRow('principal', 'primary')}
      {renderRow('totalInterest', 'accent')}
      <Divider />
      {renderRow('totalPayable')}
    </Card>
  );
};

export default EmiResultCard;
