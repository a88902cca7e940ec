import { Callout } from './Callout';

export const NoGyroscope = () => (
  <Callout
    isProblem
    title="This device has no gyroscope"
    message="Thwock needs one to feel your swing, so sessions are switched off."
  />
);
