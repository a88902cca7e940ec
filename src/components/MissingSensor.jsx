import { Callout } from './Callout';

export const MissingSensor = ({ sensor }) => (
  <Callout
    isProblem
    title={`This device has no ${sensor}`}
    message="Thwock needs one to feel your swing, so sessions are switched off."
  />
);
