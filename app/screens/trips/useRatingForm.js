import { useState } from 'react';

import { RATING_COMMENT_MAX } from '../../../rules/limits.js';
import { canRate } from '../../../rules/status.js';
import { isTooLong } from '../../components/Field';
import { t } from '../../constants/i18n';
import { useRateTrip } from '../../services/history.service';
import { useByServerTime } from '../../stores/connection.store';
import { showToast } from '../../stores/toast.store';

export default function useRatingForm(orderId, order) {
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const [isChecked, setChecked] = useState(false);
  const rating = useRateTrip(orderId);
  const isOpen = useByServerTime((now) => Boolean(order) && canRate(order, now));

  function send() {
    setChecked(true);
    if (stars === 0 || isTooLong(comment, RATING_COMMENT_MAX)) return;
    rating.mutate(
      { stars, comment: comment.trim() || undefined },
      { onSuccess: () => showToast(t('rating.thanks')) },
    );
  }

  return {
    stars,
    setStars,
    comment,
    setComment,
    send,
    isOpen,
    isStarted: isOpen && (stars > 0 || comment.trim() !== ''),
    lacksStars: isChecked && stars === 0,
    isSending: rating.isPending,
    error: order?.rating ? null : rating.error,
  };
}
