import { ListRow } from '../ListRow';
import { SportIcon } from '../SportIcon';

export const SessionHeading = ({ sport, ...props }) => (
  <ListRow left={<SportIcon sport={sport} />} {...props} />
);
