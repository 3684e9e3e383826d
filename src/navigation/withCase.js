import {useSelector} from 'react-redux';

import MissingCase from '@components/caseDetail/MissingCase';
import {selectCase} from '@redux/selectors/cases';

/** Passes a screen the `loanCase` of its route's `caseId`. A sync can remove that case at any time. */
export const withCase = CaseScreen => {
  const CaseRoute = props => {
    const {caseId} = props.route.params;
    const loanCase = useSelector(state => selectCase(state, caseId));
    return loanCase ? (
      <CaseScreen key={caseId} loanCase={loanCase} {...props} />
    ) : (
      <MissingCase />
    );
  };
  return CaseRoute;
};
