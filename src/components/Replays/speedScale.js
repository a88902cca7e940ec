import { scaleLinear } from 'd3-scale';
import { colors } from '../../theme/colors';

/** The rate of turn at each colour. It is the same for every replay, so a push stays blue. */
export const SCALE_RAD_S = [9, 15, 21, 27];

export const colorOfSpeed = scaleLinear(SCALE_RAD_S, colors.speedScale).clamp(true);
