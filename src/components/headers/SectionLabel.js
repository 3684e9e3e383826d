import AppText from '@components/base/AppText';

const SectionLabel = props => (
  <AppText role="heading" variant="label" color="textMuted" {...props} />
);

export default SectionLabel;
