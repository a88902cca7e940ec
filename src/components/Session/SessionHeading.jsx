import { ListRow } from '../ListRow';
import { SportIcon } from '../SportIcon';

export function SessionHeading({ sport, title, detail }) {
  return <ListRow left={<SportIcon sport={sport} />} title={title} detail={detail} />;
}
