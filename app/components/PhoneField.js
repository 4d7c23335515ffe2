import { formatWithMask } from 'react-native-mask-input';

import { nationalDigits } from '../../rules/phone.js';
import Field from './Field';

const MASK = [...'(999) 999-99-99'].map((sign) => (sign === '9' ? /\d/ : sign));

/** `value` is `+7` and the digits so far, or empty. */
export default function PhoneField({ value, onChange, ...props }) {
  // The raw text is normalised before masking, or a typed 8 916… would become a wrong number.
  function change(text) {
    const digits = nationalDigits(text);
    onChange(digits && `+7${digits}`);
  }

  return (
    <Field
      // Any larger, and the number would not fit a small phone.
      maxScale={1.5}
      icon="call-outline"
      prefix="+7"
      placeholder="(900) 000-00-00"
      inputMode="tel"
      value={formatWithMask({ text: (value ?? '').slice(2), mask: MASK }).masked}
      onChangeText={change}
      {...props}
    />
  );
}
