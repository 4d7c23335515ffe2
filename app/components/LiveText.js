import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

/** A text that a screen reader says by itself. `children` is one string. */
export default function LiveText(props) {
  useAnnouncement(props.children);
  return <AppText aria-live="polite" {...props} />;
}
