import { useRef, useState } from 'react';

import { describeError } from '../../../constants/errorText';
import { showToast } from '../../../stores/toast.store';

/**
 * Holds back a `problem` with the wishes until the rider tries to send them. Returns `checkDraft`,
 * which brings it into view and tells whether all is well, and the props for WishesForm.
 */
export default function useWishesCheck(problem, sheet) {
  const phoneRef = useRef(null);
  const [hasTried, setTried] = useState(false);

  function checkDraft() {
    setTried(Boolean(problem));
    if (!problem) return true;
    sheet.current.reveal();
    if (problem.field === 'wishes.otherPhone') phoneRef.current?.focus();
    else showToast(describeError(problem), 'danger');
    return false;
  }

  return {
    checkDraft,
    phoneRef,
    problem: hasTried ? problem : null,
    onFocus: () => sheet.current.raise(),
  };
}
