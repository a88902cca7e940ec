import { countOf, formatDate } from '../../helpers/format.helper';
import { Confirmation } from '../Confirmation';

const textOf = (contents) =>
  Object.entries(contents)
    .filter(([noun, count]) => count > 0 || noun === 'swing')
    .map(([noun, count]) => countOf(count, noun))
    .join(', ');

/** Says what a staged backup holds and what it will replace, and asks. */
export function RestoreOffer({ restore: { offer, commit, cancel } }) {
  if (!offer) return null;
  const replaced = offer.liveContents
    ? `It replaces what is on this phone: ${textOf(offer.liveContents)} and your settings. That can’t be undone.`
    : 'It replaces your settings and the damaged data, which is kept aside.';

  return (
    <Confirmation
      title="Restore this backup?"
      message={`It is from ${formatDate(offer.savedAt)}, and holds ${textOf(offer.contents)} and settings.\n\n${replaced}`}
      confirmLabel="Replace"
      onConfirm={commit}
      onCancel={cancel}
    />
  );
}
